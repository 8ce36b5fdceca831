import type { Href } from 'expo-router'

import type { IsoDate } from '@/domain/dates'

export interface EventSelection {
  eventId: string
  /** The day under which the event was listed. It determines "Also this day". */
  date?: IsoDate
}

export function getEventHref({ eventId, date }: EventSelection): Href {
  return date ? `/events/${eventId}?date=${date}` : `/events/${eventId}`
}
