import { getApps } from '@react-native-firebase/app'
import * as Crashlytics from '@react-native-firebase/crashlytics'

import firebaseConfig from '../../firebase.json'
import { createCrashReporter } from './crashReporter'

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{ name: '[DEFAULT]' }]) }))
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}))

it('turns native collection off on a new installation', () => {
  expect(firebaseConfig['react-native'].crashlytics_auto_collection_enabled).toBe(false)
})

it('does not use Crashlytics before the preference has been applied', () => {
  createCrashReporter().recordError(new Error('Failure'))

  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled()
})

it('does not use Crashlytics in a build without Firebase files', () => {
  getApps.mockReturnValueOnce([])
  const reporter = createCrashReporter()

  reporter.setCollectionEnabled(true)
  reporter.recordError(new Error('Failure'))

  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled()
})

it.each([true, false])('passes isEnabled=%s to Crashlytics', (isEnabled) => {
  createCrashReporter().setCollectionEnabled(isEnabled)

  expect(Crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith('instance', isEnabled)
})

it.each([
  ['an Error', new Error('Failure')],
  ['a thrown string', 'Failure'],
])('records %s while collection is on', (_description, error) => {
  const reporter = createCrashReporter()
  reporter.setCollectionEnabled(true)

  reporter.recordError(error)

  expect(Crashlytics.recordError).toHaveBeenCalledWith('instance', new Error('Failure'))
})

it('records nothing after collection is turned off', () => {
  const reporter = createCrashReporter()
  reporter.setCollectionEnabled(true)
  reporter.setCollectionEnabled(false)

  reporter.recordError(new Error('Failure'))

  expect(Crashlytics.recordError).not.toHaveBeenCalled()
})

it('deletes stored reports when collection is turned off', () => {
  createCrashReporter().setCollectionEnabled(false)

  expect(Crashlytics.deleteUnsentReports).toHaveBeenCalledWith('instance')
})
