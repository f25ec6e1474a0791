import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

// iOS can launch the app while the phone is locked. Tokens are excluded from device migration.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoTokenStore: TokenStore = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
};
