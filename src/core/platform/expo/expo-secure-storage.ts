import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../secure-storage';
import { callNative, callNativeSync } from './native-call';

export function createExpoSecureStorage(): SecureStorageService {
  // By default an item is unreadable on a locked iPhone, where flights are recorded.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    get: (key) =>
      callNativeSync('storage', `reading key ${key}`, () => SecureStore.getItem(key, options)),
    set: (key, value) =>
      callNativeSync('storage', `writing key ${key}`, () =>
        SecureStore.setItem(key, value, options)
      ),
    delete: (key) =>
      callNative('storage', `deleting key ${key}`, () => SecureStore.deleteItemAsync(key, options)),
  };
}
