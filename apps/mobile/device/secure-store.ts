import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store'
import type { SecureStore } from '@/lib/services'

// A phone restored from a backup must not pass for the one that it replaces.
const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const secureStore: SecureStore = {
  get: (key) => getItemAsync(key, THIS_DEVICE_ONLY),
  set: (key, value) => setItemAsync(key, value, THIS_DEVICE_ONLY),
  remove: (key) => deleteItemAsync(key, THIS_DEVICE_ONLY),
}
