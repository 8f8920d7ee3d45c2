import type {
  NotificationPermission,
  Permissions,
} from '../../src/lib/platform/types';

export class FakePermissions implements Permissions {
  isCameraGranted = true;
  notificationPermission: NotificationPermission = 'granted';
  /** What the user chooses in the system's notification prompt. */
  notificationPromptResult: NotificationPermission = 'granted';
  openSettingsCount = 0;

  async requestCamera(): Promise<boolean> {
    return this.isCameraGranted;
  }

  async checkNotifications(): Promise<NotificationPermission> {
    return this.notificationPermission;
  }

  async requestNotifications(): Promise<NotificationPermission> {
    if (this.notificationPermission === 'requestable') {
      this.notificationPermission = this.notificationPromptResult;
    }
    return this.notificationPermission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
