import type { ConfirmationRequest, PushService, Services } from '@/services/Services'

import { notificationTaps } from './deviceEvents'
import { PreviewDateTimePicker } from './PreviewDateTimePicker'
import { previewFilePicker } from './previewFilePicker'
import { createPreviewNetwork } from './previewNetwork'
import { PreviewPinMap } from './PreviewPinMap'
import { createPreviewPush } from './previewPush'
import { useDeviceSettings, useDeviceState } from './previewState'

const TOKEN_KEY = 'preview:token'

const PERMISSION_PROMPTS = {
  calendarPermission: '“Tidings” would like to add to your calendar',
  notificationPermission: '“Tidings” would like to send you notifications',
}

export function createPreviewServices(apiUrl: string, serverPush: PushService | null): Services {
  return {
    apiUrl,
    accessibility: {
      store: useDeviceSettings,
      announceMessage: (message) => console.info('Announcement:', message),
    },
    appearance: {
      applyPreference(preference) {
        document.documentElement.style.colorScheme =
          preference === 'automatic' ? 'light dark' : preference
      },
    },
    calendar: {
      async addEntry(entry) {
        if (!(await requestPermission('calendarPermission'))) return 'denied'
        useDeviceState.setState((state) => ({ calendarEntries: [...state.calendarEntries, entry] }))
        return 'added'
      },
    },
    crashReporter: {
      setCollectionEnabled: (isEnabled) => console.info('Crash reporting enabled:', isEnabled),
      recordError: (error) => console.warn('Crash report:', error),
    },
    dialogs: { requestConfirmation },
    filePicker: previewFilePicker,
    links: {
      openInAppBrowser: (url) => showExternalApp('In-app browser', url),
      openExternalApp: (url) => showExternalApp(url.startsWith('tel:') ? 'Phone' : 'Mail', url),
      openDirections: ({ coordinates, searchQuery }) =>
        showExternalApp(
          'Maps',
          coordinates ? `${coordinates.lat}, ${coordinates.lng}` : searchQuery,
        ),
      openCalendarSubscription: (feedUrl) => showExternalApp('Calendar subscription', feedUrl),
      openSettings: () =>
        showExternalApp('Settings', 'In the preview, the dev menu changes permissions.'),
    },
    network: createPreviewNetwork(),
    notifications: {
      requestPermission: () => requestPermission('notificationPermission'),
      replaceSchedule: async (scheduledNotifications) =>
        useDeviceState.setState({ scheduledNotifications }),
      onOpen: notificationTaps.subscribe,
    },
    push: createPreviewPush(serverPush),
    shareSheet: { shareText: ({ message }) => showExternalApp('Share', message) },
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    DateTimePicker: PreviewDateTimePicker,
    PinMap: PreviewPinMap,
  }
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => useDeviceState.setState({ dialog: { ...request, resolve } }))
}

async function requestPermission(permission: keyof typeof PERMISSION_PROMPTS): Promise<boolean> {
  if (useDeviceSettings.getState()[permission] === 'undetermined') {
    const isGranted = await requestConfirmation({
      title: PERMISSION_PROMPTS[permission],
      message: 'You can change this later in the dev menu.',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    })
    useDeviceSettings.setState({ [permission]: isGranted ? 'granted' : 'denied' })
  }
  return useDeviceSettings.getState()[permission] === 'granted'
}

async function showExternalApp(name: string, content: string): Promise<void> {
  useDeviceState.setState({ externalApp: { name, content } })
}
