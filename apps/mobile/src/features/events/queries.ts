import type { UseQueryOptions } from '@tanstack/react-query'

import { getErrorBody, getErrorStatus } from '@/api/errors'
import { getEvent, listEvents } from '@/api/generated/sdk.gen'
import type { PublicEvent } from '@/api/generated/types.gen'
import { CONTENT_KEY } from '@/api/queryClient'
import { getMonthBounds, type IsoMonth } from '@/domain/dates'
import { evictContentCache } from '@/storage/contentCache'

/** The events that overlap `month`, by start time. A multi-day event is in each of its months. */
export interface EventMonth {
  month: IsoMonth
  events: PublicEvent[]
}

export function buildEventMonthQuery(month: IsoMonth): UseQueryOptions<EventMonth> {
  return {
    queryKey: [CONTENT_KEY, 'events', month],
    queryFn: async () => ({
      month,
      events: (await listEvents({ query: getMonthBounds(month) })).data,
    }),
  }
}

/** Resolves to null if the event is not public. */
export async function fetchEvent(eventId: string): Promise<PublicEvent | null> {
  try {
    return (await getEvent({ path: { id: eventId } })).data
  } catch (error) {
    // A 404 without the API's error body comes from a proxy or a captive portal.
    if (getErrorStatus(error) === 404 && getErrorBody(error)) return null
    throw error
  }
}

export function evictMonthsBefore(firstMonth: IsoMonth): Promise<void> {
  return evictContentCache((storageKey) => {
    const month = /"events","(\d{4}-\d{2})"/.exec(storageKey)?.[1]
    return month !== undefined && month < firstMonth
  })
}
