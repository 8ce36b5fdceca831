// Config plugins. Those that edit the same native file run from last to first.
import type { ExpoConfig } from 'expo/config'

import { COLORS } from '../src/theme/colors'

type PluginList = NonNullable<ExpoConfig['plugins']>

const CALENDAR_PURPOSE = 'Tidings adds the events and weekends you choose to your calendar.'
const PHOTOS_PURPOSE = 'Tidings uploads the photo you choose as a cover or a sponsor’s banner.'

/**
 * These fail without the Firebase files. They must follow `BASE_PLUGINS`: they search AppDelegate
 * for a line that `enableSceneSupport` then removes.
 */
export const FIREBASE_PLUGINS: PluginList = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
]

// A permission option of `false` removes a permission that the plugin adds by default.
export const BASE_PLUGINS: PluginList = [
  ['expo-router', { sitemap: false }],
  [
    'expo-build-properties',
    {
      ios: {
        // React Native Firebase gets its SDK from Swift Package Manager, which requires this.
        useFrameworks: 'dynamic',
        // An app built with Xcode 27 does not launch without the scene life cycle.
        enableSceneSupport: true,
      },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/icon/splash.png',
      imageWidth: 160,
      backgroundColor: COLORS.light.background,
      dark: { image: './assets/icon/splash.png', backgroundColor: COLORS.dark.background },
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: CALENDAR_PURPOSE,
      // iOS 16 has no write-only access.
      calendarPermission: CALENDAR_PURPOSE,
      remindersPermission: false,
    },
  ],
  [
    'expo-image-picker',
    { photosPermission: PHOTOS_PURPOSE, cameraPermission: false, microphonePermission: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  // Must precede expo-notifications, whose entitlement it removes.
  './config/withoutRemotePush',
  ['expo-notifications', { icon: './assets/icon/notification.png', color: COLORS.light.primary }],
  // The device caches the whole calendar.
  ['./config/withAsyncStorageLimit', { megabytes: 100 }],
  [
    './config/withAndroidAccentColor',
    { light: COLORS.light['primary-text'], dark: COLORS.dark['primary-text'] },
  ],
]
