import type { UseQueryOptions } from '@tanstack/react-query'

import { listEvents } from '@/api/generated/sdk.gen'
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

export function evictMonthsBefore(firstMonth: IsoMonth): Promise<void> {
  return evictContentCache((storageKey) => {
    const month = /"events","(\d{4}-\d{2})"/.exec(storageKey)?.[1]
    return month !== undefined && month < firstMonth
  })
}
