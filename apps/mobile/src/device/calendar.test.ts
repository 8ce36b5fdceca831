import { TIMED_ENTRY } from '@tests/calendarEntries'
import { calendarStore, resetCalendarStore } from '@tests/fakeExpoCalendar'

import { calendar } from './calendar'

jest.mock('expo-calendar', () => require('@tests/fakeExpoCalendar'))

it('writes a timed entry in the island time zone', async () => {
  resetCalendarStore()

  await calendar.addEntry(TIMED_ENTRY)

  expect(calendarStore.events).toEqual([
    {
      calendarId: 'default',
      title: 'Lantern Night',
      location: 'Tabernacle, Oak Bluffs, MA',
      notes: 'Bring a lantern.',
      allDay: false,
      startDate: '2027-08-18T23:00:00.000Z',
      endDate: '2027-08-19T01:00:00.000Z',
      timeZone: 'America/New_York',
    },
  ])
})

it('writes nothing when access is denied', async () => {
  resetCalendarStore({ access: 'denied' })

  const result = await calendar.addEntry(TIMED_ENTRY)

  expect(result).toBe('denied')
  expect(calendarStore.events).toEqual([])
})
