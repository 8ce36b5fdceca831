import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native'
import { io } from 'socket.io-client'

import type { PushService } from '@/services/Services'

const MAX_RECONNECTION_DELAY_MS = 30_000

/** Live updates over Socket.IO. The socket is open in the foreground only and sends no identifier. */
export function createPushService(apiUrl: string): PushService {
  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  })
  let appStateSubscription: NativeEventSubscription | undefined

  function updateConnection(state: AppStateStatus): void {
    if (state === 'background') socket.disconnect()
    else if (!socket.active) socket.connect()
  }

  return {
    async register() {
      appStateSubscription ??= AppState.addEventListener('change', updateConnection)
      updateConnection(AppState.currentState)
    },
    onMessage(listener) {
      const reportChange = (): void => listener({ type: 'contentChanged' })
      socket.on('contentChanged', reportChange)
      // The server does not replay the messages that it sent during a dropped connection.
      socket.io.on('reconnect', reportChange)
      return () => {
        socket.off('contentChanged', reportChange)
        socket.io.off('reconnect', reportChange)
      }
    },
  }
}
