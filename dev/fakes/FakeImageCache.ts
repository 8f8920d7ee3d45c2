import type {ImageCache} from '../../src/lib/platform/types';

export class FakeImageCache implements ImageCache {
  readonly urls = new Set<string>();

  async prefetchImages(urls: string[]): Promise<void> {
    urls.forEach(url => this.urls.add(url));
  }

  async clearImages(): Promise<void> {
    this.urls.clear();
  }
}
