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
  etag?: string
}

export function buildEventMonthQuery(month: IsoMonth): UseQueryOptions<EventMonth> {
  return {
    queryKey: [CONTENT_KEY, 'events', month],
    queryFn: ({ client, queryKey }) => fetchEventMonth(month, client.getQueryData(queryKey)),
  }
}

/**
 * Resolves to `cachedMonth` if it is current. Left to the platform's HTTP cache, a 304 would reach
 * the app as a 200 whose body is parsed and validated again on every return to the foreground.
 */
async function fetchEventMonth(month: IsoMonth, cachedMonth?: EventMonth): Promise<EventMonth> {
  try {
    const { data, headers } = await listEvents({
      query: getMonthBounds(month),
      headers: { 'If-None-Match': cachedMonth?.etag },
    })
    return { month, events: data, etag: headers.etag }
  } catch (error) {
    if (cachedMonth && getErrorStatus(error) === 304) return cachedMonth
    throw error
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
