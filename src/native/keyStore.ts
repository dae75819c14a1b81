import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from '../adapters/storage';

// The item never moves to another device, and stays readable for a write that is flushed as the phone locks.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keyStore: KeyStore = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  delete: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
