import { emitAppState } from '@tests/fakeAppState'
import { NativeModules, Platform } from 'react-native'

import { createNetworkService } from './network'

/** Mocks only the native module, so that NetInfo's own JavaScript runs. */
function mockConnection(isConnected, { isInternetReachable = isConnected } = {}) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected,
    // Only Android's module reports reachability.
    ...Platform.select({ android: { isInternetReachable } }),
  })
}

function mockHealthStatus(status) {
  global.fetch = jest.fn().mockResolvedValue({ status })
}

async function subscribeToStatus() {
  const listener = jest.fn()
  createNetworkService('https://tidings.example').onStatusChange(listener)
  await jest.advanceTimersByTimeAsync(0)
  return listener
}

beforeEach(() => {
  mockConnection(true)
  mockHealthStatus(204)
})

it('requests no URL but the API’s health check', async () => {
  await subscribeToStatus()

  const urls = new Set(fetch.mock.calls.map(([url]) => url))
  expect([...urls]).toEqual(['https://tidings.example/health'])
})

it('reports online when the health check returns 204', async () => {
  const listener = await subscribeToStatus()

  expect(listener).toHaveBeenLastCalledWith(true)
})

it('reports online while the first health check is pending', async () => {
  fetch.mockReturnValue(new Promise(() => {}))

  const listener = await subscribeToStatus()

  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]))
})

it('reports offline without a connection', async () => {
  mockConnection(false)

  const listener = await subscribeToStatus()

  expect(listener).toHaveBeenLastCalledWith(false)
})

it('reports offline when a captive portal answers the health check', async () => {
  mockHealthStatus(200)

  const listener = await subscribeToStatus()

  expect(listener).toHaveBeenLastCalledWith(false)
})

it('reports online within 5 seconds after the API recovers', async () => {
  mockHealthStatus(503)
  const listener = await subscribeToStatus()

  mockHealthStatus(204)
  await jest.advanceTimersByTimeAsync(5000)

  expect(listener).toHaveBeenLastCalledWith(true)
})

it('reads the connection again on returning to the foreground', async () => {
  mockConnection(false)
  const listener = await subscribeToStatus()

  mockConnection(true)
  emitAppState('active')
  await jest.advanceTimersByTimeAsync(0)

  expect(listener).toHaveBeenLastCalledWith(true)
})

it('reports online when the health check succeeds on a network that Android has not validated', async () => {
  const listener = await subscribeToStatus()

  mockConnection(true, { isInternetReachable: false })
  emitAppState('active')
  await jest.advanceTimersByTimeAsync(0)

  expect(listener).toHaveBeenLastCalledWith(true)
})
