// User and device actions. Each resolves once the work that it triggers has settled.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { emitAppState } from './fakeAppState'
import { onlineStatus } from './fakeNetwork'

export const PHONE_WINDOW = { width: 390, height: 844 }
export const TABLET_WINDOW = { width: 1180, height: 820 }

/** Each round commits the pending renders, whose effects can start the next storage read or request. */
const FLUSH_ROUND_COUNT = 6

export async function flushPendingWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1))
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
  await flushPendingWork()
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushPendingWork()
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await flushPendingWork()
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await flushPendingWork()
}

/** Sets the `DateTimeField` named `label` to an ISO date or time. */
export async function pickDateTime(label, value) {
  const [button] = screen
    .getAllByRole('button')
    .filter(({ props }) => props.accessibilityLabel?.startsWith(`${label},`))
  fireEvent.press(button)
  await enterText(`${label} picker`, value)
}

export async function setOnline(isOnline) {
  act(() => onlineStatus.setState(isOnline))
  await flushPendingWork()
}

export function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }))
}

export async function setAppState(state) {
  act(() => emitAppState(state))
  await flushPendingWork()
}

export async function returnFromBackground() {
  await setAppState('background')
  await setAppState('active')
}
