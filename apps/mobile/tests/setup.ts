import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager } from '@tanstack/react-query'

import { installFakeAppState } from './fakeAppState'
import { mockApi } from './mockApi'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))

/** A Saturday, 10 AM on the island. */
const DEFAULT_TIME = '2027-07-10T10:00:00-04:00'

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(DEFAULT_TIME) })
  jest.clearAllMocks()
  installFakeAppState()
  mockApi.reset()
  focusManager.setFocused(true)
  await AsyncStorage.clear()
})
