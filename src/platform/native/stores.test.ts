import { createSecureStore } from './stores'

jest.mock('react-native-mmkv', () => ({}))
jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  }
})

test('reads a secret after a restart', async () => {
  const settings = new Map()
  await createSecureStore(settings).set('session', 'token')
  expect(await createSecureStore(settings).get('session')).toBe('token')
})

test('ignores a secret that an earlier installation left in the keychain', async () => {
  await createSecureStore(new Map()).set('session', 'token')
  expect(await createSecureStore(new Map()).get('session')).toBeNull()
})
