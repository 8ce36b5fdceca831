import { AppState } from 'react-native'

const listeners = new Set()

/** Makes the preset's `AppState` mock track the listeners of the current test. */
export function installFakeAppState() {
  listeners.clear()
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
}

export function emitAppState(state) {
  AppState.currentState = state
  listeners.forEach((listener) => listener(state))
}
