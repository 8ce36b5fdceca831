import { TextInput } from 'react-native'
import { createStore } from 'zustand'

import { TileMap } from '@/components/map/TileMap'

import { createFakeNetwork } from './fakeNetwork'

/** Every service method is a mock that succeeds. Dialogs are confirmed and pickers are canceled. */
export function createFakeServices({ isOnline = true, token = null, ...accessibilityState } = {}) {
  return {
    apiUrl: '',
    accessibility: {
      store: createStore(() => ({
        isScreenReaderEnabled: false,
        isReduceMotionEnabled: false,
        fontScale: 1,
        ...accessibilityState,
      })),
      announceMessage: jest.fn(),
    },
    appearance: { applyPreference: jest.fn() },
    calendar: { addEntry: createAsyncMock('added') },
    crashReporter: { setCollectionEnabled: jest.fn(), recordError: jest.fn() },
    dialogs: { requestConfirmation: createAsyncMock(true) },
    filePicker: { pickImage: createAsyncMock(null), pickDocument: createAsyncMock(null) },
    links: {
      openInAppBrowser: createAsyncMock(),
      openExternalApp: createAsyncMock(),
      openDirections: createAsyncMock(),
      openCalendarSubscription: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    network: createFakeNetwork(isOnline),
    notifications: {
      requestPermission: createAsyncMock(true),
      replaceSchedule: createAsyncMock(),
      onOpen: createSubscriptionMock(),
    },
    push: { register: createAsyncMock(), onMessage: createSubscriptionMock() },
    shareSheet: { shareText: createAsyncMock() },
    tokenStore: createFakeTokenStore(token),
    DateTimePicker: FakeDateTimePicker,
    PinMap: TileMap,
  }
}

function createAsyncMock(result) {
  return jest.fn().mockResolvedValue(result)
}

/** A subscribe function whose `emit(payload)` calls the current listeners. */
function createSubscriptionMock() {
  const listeners = new Set()
  const subscribe = (listener) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }
  return Object.assign(subscribe, {
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  })
}

function createFakeTokenStore(initialToken) {
  let token = initialToken
  return {
    getToken: async () => token,
    async setToken(nextToken) {
      token = nextToken
    },
    async clearToken() {
      token = null
    },
  }
}

function FakeDateTimePicker({ title, value, onConfirm }) {
  return <TextInput aria-label={`${title} picker`} value={value} onChangeText={onConfirm} />
}
