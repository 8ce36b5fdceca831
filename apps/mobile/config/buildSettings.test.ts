import path from 'node:path'

import { RELEASE_ENVIRONMENT } from '@tests/resolveAppConfig'

import { readBuildSettings } from './buildSettings'

const PROJECT_ROOT = path.join(__dirname, '..')

function readReleaseSettings(overrides) {
  return readBuildSettings({ ...RELEASE_ENVIRONMENT, ...overrides }, PROJECT_ROOT)
}

it('requires no setting for a development build', () => {
  expect(readBuildSettings({ NODE_ENV: 'development' }, '/app')).toEqual({
    applicationId: 'app.tidings.mobile',
    buildNumber: 1,
    linkHost: null,
    firebaseFiles: null,
  })
})

it.each([undefined, 'http://127.0.0.1:8000'])(
  'refuses a release with the API address %s',
  (url) => {
    expect(() => readReleaseSettings({ EXPO_PUBLIC_API_URL: url })).toThrow(
      "A release build requires:\n- EXPO_PUBLIC_API_URL, set to the server's https:// address",
    )
  },
)

it('names each Firebase file that a release lacks', () => {
  expect(() => readReleaseSettings({ FIREBASE_DIRECTORY: '/missing' })).toThrow(
    '- the Firebase file /missing/GoogleService-Info.plist\n- the Firebase file /missing/google-services.json',
  )
})

it.each([
  ['EXPO_PUBLIC_API_URL', 'tidings.example'],
  ['EXPO_PUBLIC_API_URL', 'https://tidings.example/api'],
  ['BUILD_NUMBER', '1.2'],
])('names the invalid setting %s=%s', (name, value) => {
  expect(() => readReleaseSettings({ [name]: value })).toThrow(`at ${name}`)
})
