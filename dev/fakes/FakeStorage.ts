import type {KeyValueStorage} from '../../src/lib/platform/types';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isReadFailing = false;
  isWriteFailing = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.isReadFailing) {
      throw new Error('FakeStorage.isReadFailing is true');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isWriteFailing) {
      throw new Error('FakeStorage.isWriteFailing is true');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }
}
