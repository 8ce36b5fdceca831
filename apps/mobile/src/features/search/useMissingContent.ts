import { useQuery } from '@tanstack/react-query'

import type { RetryableQuery } from '@/components/QueryFallback'
import { useCalendar } from '@/features/events/CalendarProvider'
import { useUnloadedMonths } from '@/features/events/useUnloadedMonths'
import { guidesQuery } from '@/features/guides/queries'
import { weekendsQuery } from '@/features/weekends/queries'

interface MissingContent {
  isLoading: boolean
  /** One of the failed requests whose content is not cached. */
  failedQuery: RetryableQuery | undefined
  isCalendarMissing: boolean
}

/** Reports the searchable content that is not on the device. */
export function useMissingContent(): MissingContent {
  const listQueries = [useQuery(weekendsQuery), useQuery(guidesQuery)]
  const queries = [...useUnloadedMonths(), ...listQueries.filter(({ data }) => !data)]
  return {
    isLoading: queries.some(({ error }) => !error),
    failedQuery: queries.find(({ error }) => error),
    isCalendarMissing: useCalendar().length === 0,
  }
}
