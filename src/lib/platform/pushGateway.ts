export interface PushPayload {
  /** The Monday of the report's week, as `YYYY-MM-DD`. */
  weekStart: string;
}

export interface PushMessage extends PushPayload {
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

/** Shows weekly-report notifications. The device holds at most one per `weekStart`, scheduled or displayed. */
export interface PushGateway {
  /** Starts background delivery to the installation with `token`. The system decides when `onBackgroundFetch` runs. */
  register(
    token: string,
    onBackgroundFetch: () => Promise<void>,
  ): Promise<void>;
  /** Stops background delivery, and removes every displayed and scheduled notification. */
  unregister(): Promise<void>;
  /** Displays `message` now, and cancels the scheduled notification of its week. */
  send(userId: string, message: PushMessage): Promise<void>;
  /** Displays `message` at `time`, also if the app is not running. */
  schedule(userId: string, message: PushMessage, time: Date): Promise<void>;
  /** Calls `handler` for each tap, including one that launched the app. Returns a function that unsubscribes. */
  onOpen(handler: (payload: PushPayload) => void): () => void;
}
