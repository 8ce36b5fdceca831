import { Platform } from 'react-native'

import { TileMap } from '@/components/map/TileMap'
import type { Services } from '@/services/Services'

import { createAccessibilityService } from './accessibility'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { appearance } from './appearance'
import { calendar } from './calendar'
import { createCrashReporter } from './crashReporter'
import { dialogs } from './dialogs'
import { filePicker } from './filePicker'
import { IosDateTimePicker } from './IosDateTimePicker'
import { IosPinMap } from './IosPinMap'
import { links } from './links'
import { createNetworkService } from './network'
import { createNotificationService } from './notifications'
import { createPushService } from './push'
import { shareSheet } from './shareSheet'
import { tokenStore } from './tokenStore'

export function createDeviceServices(): Services {
  const apiUrl = readApiUrl()
  const isIos = Platform.OS === 'ios'
  return {
    apiUrl,
    accessibility: createAccessibilityService(),
    appearance,
    calendar,
    crashReporter: createCrashReporter(),
    dialogs,
    filePicker,
    links,
    network: createNetworkService(apiUrl),
    notifications: createNotificationService(),
    push: createPushService(apiUrl),
    shareSheet,
    tokenStore,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    // On Android, react-native-maps requires a Google Maps key even for local tiles.
    PinMap: isIos ? IosPinMap : TileMap,
  }
}

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Copy .env.example to .env in apps/mobile.')
  }
  return new URL(apiUrl).origin
}
