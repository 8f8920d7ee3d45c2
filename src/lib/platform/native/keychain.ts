import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Keychain} from '../types';

const SERVICE = 'purlbook.session';

export const keychain: Keychain = {
  async getCredentials() {
    const item = await getGenericPassword({service: SERVICE});
    return item ? {userId: item.username, token: item.password} : null;
  },

  async setCredentials({userId, token}) {
    const result = await setGenericPassword(userId, token, {
      service: SERVICE,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item for ${SERVICE}`);
    }
  },

  async clearCredentials() {
    await resetGenericPassword({service: SERVICE});
  },
};
