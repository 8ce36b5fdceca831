// The state of the simulated device.
import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type {
  AccessibilityState,
  CalendarEntry,
  ConfirmationRequest,
  LocalNotification,
} from '@/services/Services'

type PermissionStatus = 'undetermined' | 'granted' | 'denied'

interface DeviceSettings extends AccessibilityState {
  isOffline: boolean
  isMapCrashEnabled: boolean
  calendarPermission: PermissionStatus
  notificationPermission: PermissionStatus
}

/** Persisted, so that a page reload behaves like an app restart. */
export const useDeviceSettings = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      isOffline: false,
      isMapCrashEnabled: false,
      isScreenReaderEnabled: false,
      isReduceMotionEnabled: false,
      fontScale: 1,
      calendarPermission: 'undetermined',
      notificationPermission: 'undetermined',
    }),
    { name: 'preview:deviceSettings' },
  ),
)

interface DeviceState {
  dialog: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null
  /** Represents another app or a system sheet, with the text that Tidings passed to it. */
  externalApp: { name: string; content: string } | null
  calendarEntries: CalendarEntry[]
  scheduledNotifications: LocalNotification[]
}

export const useDeviceState = create<DeviceState>(() => ({
  dialog: null,
  externalApp: null,
  calendarEntries: [],
  scheduledNotifications: [],
}))
