import { tokenStore } from './tokenStore'

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}))

const mockKeychain = new Map()

beforeEach(() => mockKeychain.clear())

it('returns the stored token', async () => {
  await tokenStore.setToken('token')

  await expect(tokenStore.getToken()).resolves.toBe('token')
})

it('returns null after the token is cleared', async () => {
  await tokenStore.setToken('token')

  await tokenStore.clearToken()

  await expect(tokenStore.getToken()).resolves.toBeNull()
})

it('restricts the token to this device', async () => {
  await tokenStore.setToken('token')

  expect([...mockKeychain.values()]).toMatchObject([{ keychainAccessible: 'thisDeviceOnly' }])
})
