import {BufferedEvent} from '../../src/lib/platform/BufferedEvent';
import type {
  PushGateway,
  PushMessage,
  PushPayload,
} from '../../src/lib/platform/pushGateway';

export class FakePushGateway implements PushGateway {
  /** Null while no installation is registered. */
  token: string | null = null;
  readonly sentMessages: (PushMessage & {userId: string})[] = [];
  scheduledMessages: (PushMessage & {time: Date})[] = [];
  private onBackgroundFetch: (() => Promise<void>) | null = null;
  private readonly openEvent = new BufferedEvent<PushPayload>();

  /** Taps a notification. Before the app has started, this is the tap that launches it. */
  triggerOpen(payload: PushPayload): void {
    this.openEvent.emit(payload);
  }

  async triggerBackgroundFetch(): Promise<void> {
    await this.onBackgroundFetch?.();
  }

  async register(
    token: string,
    onBackgroundFetch: () => Promise<void>,
  ): Promise<void> {
    this.token = token;
    this.onBackgroundFetch = onBackgroundFetch;
  }

  async unregister(): Promise<void> {
    this.token = null;
    this.onBackgroundFetch = null;
    this.scheduledMessages = [];
  }

  async send(userId: string, message: PushMessage): Promise<void> {
    this.cancelScheduledMessage(message);
    this.sentMessages.push({...message, userId});
  }

  async schedule(
    _userId: string,
    message: PushMessage,
    time: Date,
  ): Promise<void> {
    this.cancelScheduledMessage(message);
    this.scheduledMessages.push({...message, time});
  }

  onOpen(handler: (payload: PushPayload) => void): () => void {
    return this.openEvent.subscribe(handler);
  }

  private cancelScheduledMessage({weekStart}: PushPayload): void {
    this.scheduledMessages = this.scheduledMessages.filter(
      message => message.weekStart !== weekStart,
    );
  }
}
