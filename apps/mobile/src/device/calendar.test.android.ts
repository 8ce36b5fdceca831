import { ALL_DAY_ENTRY, TIMED_ENTRY } from '@tests/calendarEntries'
import { setDeviceTimeZone } from '@tests/deviceTimeZone'
import { calendarStore, resetCalendarStore } from '@tests/fakeExpoCalendar'

import { calendar } from './calendar'

jest.mock('expo-calendar', () => require('@tests/fakeExpoCalendar'))

it.each(['America/Los_Angeles', 'Europe/Lisbon'])(
  'writes August 19 to 22 as UTC midnights with an exclusive end in %s',
  async (timeZone) => {
    setDeviceTimeZone(timeZone)
    resetCalendarStore()

    await calendar.addEntry(ALL_DAY_ENTRY)

    expect(calendarStore.events).toMatchObject([
      {
        allDay: true,
        startDate: '2027-08-19T00:00:00.000Z',
        endDate: '2027-08-23T00:00:00.000Z',
        timeZone: 'UTC',
      },
    ])
  },
)

it.each([
  ['primary', [{ id: 'other' }, { id: 'expected', isPrimary: true }]],
  ['visible', [{ id: 'other', isPrimary: true, isVisible: false }, { id: 'expected' }]],
  [
    'writable',
    [
      { id: 'other', allowsModifications: false },
      { id: 'expected', isVisible: false },
    ],
  ],
])('prefers a %s calendar', async (_property, calendars) => {
  resetCalendarStore({ calendars })

  await calendar.addEntry(TIMED_ENTRY)

  expect(calendarStore.events).toMatchObject([{ calendarId: 'expected' }])
})

it('rejects when no calendar is writable', async () => {
  resetCalendarStore({ calendars: [{ id: 'holidays', allowsModifications: false }] })

  await expect(calendar.addEntry(TIMED_ENTRY)).rejects.toThrow('allowsModifications=true')
})
