import { ALL_DAY_ENTRY, TIMED_ENTRY } from '@tests/calendarEntries'
import { setDeviceTimeZone } from '@tests/deviceTimeZone'
import { calendarStore, resetCalendarStore } from '@tests/fakeExpoCalendar'

import { calendar } from './calendar'

jest.mock('expo-calendar', () => require('@tests/fakeExpoCalendar'))

it('adds an entry with write-only access', async () => {
  resetCalendarStore({ access: 'writeOnly' })

  const result = await calendar.addEntry(TIMED_ENTRY)

  expect(result).toBe('added')
  expect(calendarStore.events).toMatchObject([{ title: 'Lantern Night' }])
})

it.each([
  ['America/Los_Angeles', '2027-08-19T07:00:00.000Z', '2027-08-23T06:59:59.000Z'],
  ['Europe/Lisbon', '2027-08-18T23:00:00.000Z', '2027-08-22T22:59:59.000Z'],
])('writes August 19 to 22 as local dates in %s', async (timeZone, startDate, endDate) => {
  setDeviceTimeZone(timeZone)
  resetCalendarStore()

  await calendar.addEntry(ALL_DAY_ENTRY)

  expect(calendarStore.events).toMatchObject([{ allDay: true, startDate, endDate }])
  expect(calendarStore.events[0].timeZone).toBeUndefined()
})
