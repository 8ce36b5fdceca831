import {
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar'
import { Platform } from 'react-native'

import { shiftDate } from '@/domain/dates'
import { ISLAND_TIME_ZONE } from '@/domain/islandTime'
import type { CalendarEntry, CalendarService } from '@/services/Services'

/** Requests "Add Events Only" on iOS 17 and later. Android ignores it. */
const IS_WRITE_ONLY = true

interface EventBounds {
  startDate: Date
  endDate: Date
  timeZone?: string
}

export const calendar: CalendarService = {
  async addEntry({ title, location, notes, period }) {
    const { granted } = await requestCalendarPermissions(IS_WRITE_ONLY)
    if (!granted) return 'denied'

    const targetCalendar =
      Platform.OS === 'ios' ? getDefaultCalendarSync() : await findWritableCalendar()
    await targetCalendar.createEvent({
      title,
      location,
      notes,
      allDay: period.allDay,
      ...toEventBounds(period),
    })
    return 'added'
  },
}

/** Android has no default calendar, and each account has its own primary one. */
async function findWritableCalendar(): Promise<ExpoCalendar> {
  const writableCalendars = (await getCalendars()).filter((item) => item.allowsModifications)
  const visibleCalendars = writableCalendars.filter((item) => item.isVisible)
  const writableCalendar =
    visibleCalendars.find((item) => item.isPrimary) ?? visibleCalendars[0] ?? writableCalendars[0]
  if (!writableCalendar) throw new Error('No device calendar has allowsModifications=true')
  return writableCalendar
}

function toEventBounds(period: CalendarEntry['period']): EventBounds {
  if (!period.allDay) {
    return { startDate: period.startsAt, endDate: period.endsAt, timeZone: ISLAND_TIME_ZONE }
  }
  if (Platform.OS === 'ios') {
    // EventKit reads all-day dates in the device's zone, and includes the date of endDate.
    return {
      startDate: new Date(`${period.firstDate}T00:00:00`),
      endDate: new Date(`${period.lastDate}T23:59:59`),
    }
  }
  // Android's calendar provider requires UTC midnights and an exclusive endDate.
  return {
    startDate: new Date(`${period.firstDate}T00:00:00Z`),
    endDate: new Date(`${shiftDate(period.lastDate, 1)}T00:00:00Z`),
    timeZone: 'UTC',
  }
}
