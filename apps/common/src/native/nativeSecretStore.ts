import type { SecretStore } from '@reader/platform';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// A background transfer needs the keys while the phone is locked, and no backup may restore them.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, options),
  setSecret: (key, value) => setItemAsync(key, value, options),
  deleteSecret: (key) => deleteItemAsync(key, options),
};
