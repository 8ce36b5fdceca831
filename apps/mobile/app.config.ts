// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs'
import type { ConfigContext, ExpoConfig } from 'expo/config'

import { type BuildSettings, readBuildSettings } from './config/buildSettings'
import { BASE_PLUGINS, FIREBASE_PLUGINS } from './config/plugins'
import { PRIVACY_MANIFEST } from './config/privacyManifest'
import { COLORS } from './src/theme/colors'

/** Declared by Expo's template or by a dependency, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
]

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(process.env, projectRoot)
  // `version` defaults to the one in package.json.
  return {
    name: 'Tidings',
    slug: 'tidings',
    scheme: 'tidings',
    platforms: ['ios', 'android'],
    icon: './assets/icon/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: COLORS.light.primary,
    ios: createIosConfig(settings),
    android: createAndroidConfig(settings),
    plugins: settings.firebaseFiles ? [...BASE_PLUGINS, ...FIREBASE_PLUGINS] : BASE_PLUGINS,
  }
}

function createIosConfig(settings: BuildSettings): ExpoConfig['ios'] {
  return {
    bundleIdentifier: settings.applicationId,
    buildNumber: String(settings.buildNumber),
    supportsTablet: true,
    associatedDomains: settings.linkHost ? [`applinks:${settings.linkHost}`] : undefined,
    googleServicesFile: settings.firebaseFiles?.ios,
    privacyManifests: PRIVACY_MANIFEST,
    config: { usesNonExemptEncryption: false },
  }
}

function createAndroidConfig(settings: BuildSettings): ExpoConfig['android'] {
  return {
    package: settings.applicationId,
    versionCode: settings.buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive-foreground.png',
      monochromeImage: './assets/icon/adaptive-monochrome.png',
      backgroundColor: COLORS.light.primary,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: settings.firebaseFiles?.android,
    intentFilters: settings.linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: settings.linkHost, pathPrefix: '/share/' },
          },
        ]
      : undefined,
  }
}
