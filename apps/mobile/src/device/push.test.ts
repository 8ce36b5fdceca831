import { emitAppState } from '@tests/fakeAppState'

import { createPushService } from './push'

// Jest resolves the package's Node build. Its browser build, like the app, uses the global WebSocket.
jest.mock('socket.io-client', () => {
  global.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }))
  return jest.requireActual('socket.io-client/dist/socket.io.js')
})

const OPEN_PACKET = '0{"sid":"a","upgrades":[],"pingInterval":25000,"pingTimeout":20000}'
const CONNECT_PACKET = '40{"sid":"b"}'
const CONTENT_CHANGED_PACKET = '42["contentChanged"]'

let push

beforeEach(() => {
  push = createPushService('https://tidings.example')
})

function getWebSocket() {
  return WebSocket.mock.results.at(-1).value
}

async function receivePacket(data) {
  getWebSocket().onmessage({ data })
  await jest.advanceTimersByTimeAsync(0)
}

async function changeAppState(state) {
  emitAppState(state)
  await jest.advanceTimersByTimeAsync(0)
}

async function completeHandshake() {
  getWebSocket().onopen()
  await receivePacket(OPEN_PACKET)
  await receivePacket(CONNECT_PACKET)
}

async function openConnection() {
  await push.register()
  await completeHandshake()
  return getWebSocket()
}

afterEach(() => changeAppState('background'))

it('connects over a WebSocket without an identifier', async () => {
  const webSocket = await openConnection()

  expect(WebSocket.mock.lastCall[0]).toBe(
    'wss://tidings.example/socket.io/?EIO=4&transport=websocket',
  )
  expect(webSocket.send.mock.calls).toEqual([['40']])
})

it('reports a contentChanged event', async () => {
  const listener = jest.fn()
  push.onMessage(listener)
  await openConnection()

  await receivePacket(CONTENT_CHANGED_PACKET)

  expect(listener.mock.calls).toEqual([[{ type: 'contentChanged' }]])
})

it('reports a change after restoring a dropped connection', async () => {
  const listener = jest.fn()
  push.onMessage(listener)
  const webSocket = await openConnection()

  webSocket.onclose()
  await jest.advanceTimersByTimeAsync(2000)
  await completeHandshake()

  expect(listener.mock.calls).toEqual([[{ type: 'contentChanged' }]])
})

it('does not call a listener that has unsubscribed', async () => {
  const listener = jest.fn()
  const unsubscribe = push.onMessage(listener)
  await openConnection()

  unsubscribe()
  await receivePacket(CONTENT_CHANGED_PACKET)

  expect(listener).not.toHaveBeenCalled()
})

it('closes the connection in the background', async () => {
  const webSocket = await openConnection()

  await changeAppState('background')

  expect(webSocket.close).toHaveBeenCalledTimes(1)
})

it('reconnects on returning to the foreground', async () => {
  await openConnection()

  await changeAppState('background')
  await changeAppState('active')

  expect(WebSocket).toHaveBeenCalledTimes(2)
})

it('keeps the connection while a system dialog is open', async () => {
  const webSocket = await openConnection()

  await changeAppState('inactive')
  await changeAppState('active')

  expect(webSocket.close).not.toHaveBeenCalled()
  expect(WebSocket).toHaveBeenCalledTimes(1)
})
