import { Platform } from 'react-native'

import { createDeviceServices } from './createDeviceServices'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }))
jest.mock('@react-native-firebase/crashlytics', () => ({}))
jest.mock('expo-calendar', () => ({}))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('react-native-maps', () => ({}))

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://tidings.example/'
})

it('removes a trailing slash from the API address', () => {
  expect(createDeviceServices().apiUrl).toBe('https://tidings.example')
})

it('names the setting when the API address is missing', () => {
  delete process.env.EXPO_PUBLIC_API_URL

  expect(createDeviceServices).toThrow('EXPO_PUBLIC_API_URL is not set')
})

it.each([
  ['PinMap', { ios: 'IosPinMap', android: 'TileMap' }],
  ['DateTimePicker', { ios: 'IosDateTimePicker', android: 'AndroidDateTimePicker' }],
])('provides the platform’s %s', (member, expectedNames) => {
  expect(createDeviceServices()[member].name).toBe(Platform.select(expectedNames))
})
