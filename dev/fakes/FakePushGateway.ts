import type {
  PushGateway,
  PushPayload,
} from '../../src/lib/platform/pushGateway';

export class FakePushGateway implements PushGateway {
  private readonly openHandlers = new Set<(payload: PushPayload) => void>();

  triggerOpen(payload: PushPayload): void {
    this.openHandlers.forEach(handler => handler(payload));
  }

  onOpen(handler: (payload: PushPayload) => void): () => void {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }
}
