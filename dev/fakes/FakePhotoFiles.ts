import type {KeyValueStorage, PhotoFiles} from '../../src/lib/platform/types';

/** Stores each file's URI under `<userId>/<photoId>`. In the preview, the URI is a data URL. */
export class FakePhotoFiles implements PhotoFiles {
  constructor(private readonly storage: KeyValueStorage) {}

  private async listKeys(userId: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(`${userId}/`),
    );
  }

  async saveFile(
    userId: string,
    photoId: string,
    temporaryUri: string,
  ): Promise<string> {
    const uri = temporaryUri.replace(
      'file:///temporary/',
      `file:///documents/${userId}/`,
    );
    await this.storage.setMany({[`${userId}/${photoId}`]: uri});
    return uri;
  }

  async listFiles(userId: string): Promise<Record<string, string>> {
    const uriByKey = await this.storage.getMany(await this.listKeys(userId));
    return Object.fromEntries(
      Object.entries(uriByKey).map(([key, uri]) => [
        key.slice(userId.length + 1),
        String(uri),
      ]),
    );
  }

  deleteFile(userId: string, photoId: string): Promise<void> {
    return this.storage.removeMany([`${userId}/${photoId}`]);
  }

  async deleteAllFiles(userId: string): Promise<void> {
    await this.storage.removeMany(await this.listKeys(userId));
  }
}
