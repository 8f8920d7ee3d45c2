import type {
  Credentials,
  Keychain,
  KeyValueStorage,
} from '../../src/lib/platform/types';

export class FakeKeychain implements Keychain {
  constructor(private readonly storage: KeyValueStorage) {}

  async getCredentials(): Promise<Credentials | null> {
    const {credentials} = await this.storage.getMany(['credentials']);
    return credentials ? JSON.parse(credentials) : null;
  }

  setCredentials(credentials: Credentials): Promise<void> {
    return this.storage.setMany({credentials: JSON.stringify(credentials)});
  }

  clearCredentials(): Promise<void> {
    return this.storage.removeMany(['credentials']);
  }
}
