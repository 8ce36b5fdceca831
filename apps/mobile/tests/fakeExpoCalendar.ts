// A fake of expo-calendar with the platform rules of its Swift and Kotlin sources.
import { Platform } from 'react-native'

export const calendarStore = { access: 'full', calendars: [], events: [] }

/** `access` is 'full', 'writeOnly' (iOS only) or 'denied'. */
export function resetCalendarStore({ access = 'full', calendars = [{ id: 'default' }] } = {}) {
  Object.assign(calendarStore, { access, calendars: calendars.map(buildCalendar), events: [] })
}

export async function requestCalendarPermissions(writeOnly = false) {
  const { access } = calendarStore
  return { granted: access === 'full' || (access === 'writeOnly' && writeOnly) }
}

export function getDefaultCalendarSync() {
  if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available on android')
  return calendarStore.calendars[0]
}

export async function getCalendars(entityType) {
  if (Platform.OS === 'ios' && !entityType) throw new Error('REMINDERS permission is required')
  return calendarStore.calendars
}

function buildCalendar(overrides) {
  return {
    allowsModifications: true,
    isVisible: true,
    isPrimary: false,
    ...overrides,
    async createEvent(details) {
      calendarStore.events.push({
        ...details,
        calendarId: overrides.id,
        startDate: details.startDate.toISOString(),
        endDate: details.endDate.toISOString(),
      })
    },
  }
}
