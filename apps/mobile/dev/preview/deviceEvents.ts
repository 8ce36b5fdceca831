// Events that a device would deliver and the dev menu emits instead.
import type { PushMessage, Unsubscribe } from '@/services/Services'

interface Emitter<Payload> {
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe
  emit: (payload: Payload) => void
}

export const pushMessages = createEmitter<PushMessage>()
/** The payload is the notification's route. */
export const notificationTaps = createEmitter<string>()

function createEmitter<Payload>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  }
}
