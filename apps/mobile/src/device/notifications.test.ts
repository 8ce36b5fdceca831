import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createNotificationService } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockDevice.schedule.clear(),
  clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  getPermissionsAsync: async () => ({ granted: mockDevice.isGranted }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: mockDevice.isGranted })),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockDevice.schedule.set(request.identifier, request),
  ),
  setNotificationChannelAsync: async (channelId) => mockDevice.channelIds.push(channelId),
  setNotificationHandler: jest.fn(),
}))

let mockDevice
let service

beforeEach(() => {
  mockDevice = { isGranted: true, schedule: new Map(), channelIds: [], lastResponse: null }
  service = createNotificationService()
})

function buildNotification(id, triggersAt = new Date('2027-08-18T22:00:00Z')) {
  return { id, title: 'Lantern Night', body: '7:00 PM', triggersAt, path: `/events/${id}` }
}

function buildResponse(path) {
  return { notification: { request: { content: { data: { path } } } } }
}

it('shows a notification that triggers in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall

  await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true })
})

describe('requestPermission', () => {
  it.each([true, false])('resolves to granted=%s', async (isGranted) => {
    mockDevice.isGranted = isGranted

    await expect(service.requestPermission()).resolves.toBe(isGranted)
  })

  it('creates a notification channel on Android only', async () => {
    await service.requestPermission()

    expect(mockDevice.channelIds).toEqual(Platform.select({ ios: [], android: ['reminders'] }))
  })
})

describe('replaceSchedule', () => {
  it('schedules a notification with its route', async () => {
    await service.replaceSchedule([buildNotification('first')])

    expect(mockDevice.schedule.get('first')).toEqual({
      identifier: 'first',
      content: {
        title: 'Lantern Night',
        body: '7:00 PM',
        data: { path: '/events/first' },
        sound: true,
      },
      trigger: { type: 'date', date: new Date('2027-08-18T22:00:00Z'), channelId: 'reminders' },
    })
  })

  it('keeps only the later of two overlapping replacements', async () => {
    await Promise.all([
      service.replaceSchedule([buildNotification('first')]),
      service.replaceSchedule([buildNotification('second')]),
    ])

    expect([...mockDevice.schedule.keys()]).toEqual(['second'])
  })

  it('succeeds after a failed replacement', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failure'))

    const results = await Promise.allSettled([
      service.replaceSchedule([buildNotification('first')]),
      service.replaceSchedule([buildNotification('second')]),
    ])

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled'])
  })

  it('schedules only the earliest 64', async () => {
    const latest = buildNotification('latest', new Date('2027-12-01T12:00:00Z'))
    const earlier = Array.from({ length: 64 }, (_, index) => buildNotification(String(index)))

    await service.replaceSchedule([latest, ...earlier])

    expect(mockDevice.schedule.size).toBe(64)
    expect(mockDevice.schedule.has('latest')).toBe(false)
  })

  it('omits a notification whose trigger time has passed', async () => {
    const past = buildNotification('past', new Date('2027-07-10T13:59:00Z'))

    await service.replaceSchedule([past, buildNotification('future')])

    expect([...mockDevice.schedule.keys()]).toEqual(['future'])
  })

  it('does not request a missing permission', async () => {
    mockDevice.isGranted = false

    await service.replaceSchedule([buildNotification('first')])

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
    expect(mockDevice.schedule.size).toBe(0)
  })
})

describe('onOpen', () => {
  it('reports a tap while the app is running', () => {
    const listener = jest.fn()
    service.onOpen(listener)
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall

    emitResponse(buildResponse('/events/first'))

    expect(listener.mock.calls).toEqual([['/events/first']])
  })

  it('reports the tap that launched the app once', () => {
    const listener = jest.fn()
    mockDevice.lastResponse = buildResponse('/events/first')

    service.onOpen(listener)
    service.onOpen(listener)

    expect(listener.mock.calls).toEqual([['/events/first']])
  })
})
