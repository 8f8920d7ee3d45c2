import {Image} from 'expo-image';

import type {ImageCache} from '../types';

/** The disk cache's key is the URL alone, so a prefetched image also serves a later token. */
export const imageCache: ImageCache = {
  // Sequential, because `prefetch` decodes each image and competes with the visible ones.
  async prefetchImages(urls, headers) {
    for (const url of urls) {
      // On iOS, `prefetch` turns off the cache lookup and would download every image again.
      if (!(await Image.getCachePathAsync(url))) {
        await Image.prefetch(url, {cachePolicy: 'disk', headers});
      }
    }
  },

  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
