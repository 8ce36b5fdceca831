import { RELEASE_ENVIRONMENT, resolveAppConfig } from '@tests/resolveAppConfig'

// In parsed XML, `$` holds an element's attributes.
const { android } = resolveAppConfig(RELEASE_ENVIRONMENT).nativeFiles
const { manifest } = android.manifest
const [application] = manifest.application
const [activity] = application.activity

it('requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'])

  expect(permissions.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_CALENDAR',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
  ])
})

it('opens only the share pages of the link domain', () => {
  const verifiedLinks = activity['intent-filter']
    .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data.map((element) => element.$))

  expect(verifiedLinks).toEqual([
    {
      'android:scheme': 'https',
      'android:host': 'tidings.example',
      'android:pathPrefix': '/share/',
    },
  ])
})

it('follows the device’s orientation', () => {
  expect(activity.$['android:screenOrientation']).toBe('unspecified')
})

it('does not register with Firebase Cloud Messaging', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  })
})

it('raises the AsyncStorage limit to 100 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  })
})
