import { useQueries, useQueryClient } from '@tanstack/react-query'

import { CONTENT_KEY } from '@/api/queryClient'
import type { RetryableQuery } from '@/components/QueryFallback'
import type { IsoMonth } from '@/domain/dates'
import { useCalendarMonths } from '@/features/config/queries'

import { useCalendar } from './CalendarProvider'
import { buildEventMonthQuery } from './queries'

/** `error` is null while the month is loading. */
export interface UnloadedMonth extends RetryableQuery {
  month: IsoMonth
}

/** The months that `useCalendar` lacks, in order. `CalendarProvider` requests them. */
export function useUnloadedMonths(): UnloadedMonth[] {
  const queryClient = useQueryClient()
  const months = useCalendarMonths()
  const loadedMonths = new Set(useCalendar().map(({ month }) => month))
  const queries = useQueries({
    queries: months.map((month) => ({ ...buildEventMonthQuery(month), enabled: false })),
  })
  // Requests usually fail together, so one retry covers all content.
  const refetch = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [CONTENT_KEY] })

  return months
    .map((month, index) => ({ month, error: queries[index]?.error ?? null, refetch }))
    .filter(({ month }) => !loadedMonths.has(month))
}
