import type {PushMessage} from '../../src/lib/platform/pushGateway';
import {FakePushGateway} from '../fakes/FakePushGateway';
import {showNotificationBanner} from './notificationBanner';

/** Displays a notification as a banner, and opens it on a click. */
export class BrowserPushGateway extends FakePushGateway {
  async send(userId: string, message: PushMessage): Promise<void> {
    await super.send(userId, message);
    showNotificationBanner(message.title, message.body, () =>
      this.triggerOpen({weekStart: message.weekStart}),
    );
  }
}
