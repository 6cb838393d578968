import * as Keychain from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'
import type { SecureStore, SettingsStore } from '../types'

const KEYCHAIN_OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStore: SecureStore = {
  get: (key) => Keychain.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => Keychain.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => Keychain.deleteItemAsync(key, KEYCHAIN_OPTIONS),
}

export function createSettingsStore(): SettingsStore {
  const storage = createMMKV()
  return { get: (key) => storage.getString(key), set: (key, value) => storage.set(key, value) }
}
