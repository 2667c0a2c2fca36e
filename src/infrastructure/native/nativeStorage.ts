import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage, SecretStorage } from '../../domain/platform';

const asyncStorage = createAsyncStorage('menkou');
const service = 'app.menkou.session';
const SIGNED_IN_KEY = 'hasSignedIn';

export const storage: KeyValueStorage = {
  async readEntries(prefix) {
    const keys = (await asyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
    const entries = Object.entries(await asyncStorage.getMany(keys));
    return entries.filter((entry): entry is [string, string] => entry[1] !== null);
  },
  write: (key, value) => asyncStorage.setItem(key, value),
  remove: keys => asyncStorage.removeMany(keys),
};

export const secretStorage: SecretStorage = {
  async read() {
    // The iOS keychain outlives the app, and a reinstall must not resume the old session.
    const credentials =
      (await asyncStorage.getItem(SIGNED_IN_KEY)) && (await getGenericPassword({ service }));
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    // No biometric guard: a locked phone has to read the token in order to ring.
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await asyncStorage.setItem(SIGNED_IN_KEY, 'true');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
