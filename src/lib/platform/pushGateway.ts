export interface PushPayload {
  weekStart: string;
}

export interface PushGateway {
  onOpen(handler: (payload: PushPayload) => void): () => void;
}
