import * as Keychain from 'expo-secure-store'
import { createMMKV } from 'react-native-mmkv'
import type { SecureStore, SettingsStore } from '../types'

const KEYCHAIN_OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/**
 * iOS keeps the keychain after an uninstall, and would sign the phone's next user in. `settings` is
 * removed with the app, so it records which secrets this installation has stored.
 */
export function createSecureStore(settings: SettingsStore): SecureStore {
  const remove = (key: string): Promise<void> => Keychain.deleteItemAsync(key, KEYCHAIN_OPTIONS)
  return {
    async get(key) {
      if (!settings.get(`has_stored.${key}`)) await remove(key)
      return Keychain.getItemAsync(key, KEYCHAIN_OPTIONS)
    },
    async set(key, value) {
      await Keychain.setItemAsync(key, value, KEYCHAIN_OPTIONS)
      settings.set(`has_stored.${key}`, 'true')
    },
    remove,
  }
}

export function createSettingsStore(): SettingsStore {
  const storage = createMMKV()
  return { get: (key) => storage.getString(key), set: (key, value) => storage.set(key, value) }
}
