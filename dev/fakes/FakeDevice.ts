import {version} from '../../package.json';
import type {Device, Unsubscribe} from '../../src/lib/platform/types';

export class FakeDevice implements Device {
  languageCodes = ['en'];
  timeZone = 'UTC';
  isOnline = true;
  isScreenKeptAwake = false;
  hapticTapCount = 0;
  readonly openedUrls: string[] = [];
  private readonly connectivityListeners = new Set<
    (isOnline: boolean) => void
  >();
  private readonly foregroundListeners = new Set<() => void>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach(listener => listener(isOnline));
  }

  moveToForeground(): void {
    this.foregroundListeners.forEach(listener => listener());
  }

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getAppVersion(): string {
    return version;
  }

  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
    this.connectivityListeners.add(listener);
    listener(this.isOnline);
    return () => this.connectivityListeners.delete(listener);
  }

  onForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  playHapticTap(): void {
    this.hapticTapCount += 1;
  }

  keepScreenAwake(): () => void {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  }
}
