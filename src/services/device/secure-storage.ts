import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services';

// The default accessibility fails when iOS prewarms the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
