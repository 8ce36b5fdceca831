import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react'

import { getMonth } from '@/domain/dates'
import { useCalendarMonths } from '@/features/config/queries'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'
import { useRequiredContext } from '@/services/useRequiredContext'

import { buildEventMonthQuery, type EventMonth, evictMonthsBefore } from './queries'

/** The months that have loaded, in order. A month keeps its identity until its events change. */
export type Calendar = EventMonth[]

const CalendarContext = createContext<Calendar | null>(null)

export function useCalendar(): Calendar {
  return useRequiredContext(CalendarContext, 'CalendarProvider')
}

/** Loads the current month, then every other month, and keeps them all cached. */
export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices()
  const months = useCalendarMonths()
  const currentMonthQuery = useQuery(buildEventMonthQuery(getMonth(useToday())))
  const calendar = useQueries({
    queries: months.map((month) => ({
      ...buildEventMonthQuery(month),
      enabled: currentMonthQuery.isFetched,
    })),
    combine: selectLoadedMonths,
  })

  const [firstMonth] = months
  useEffect(() => {
    if (firstMonth)
      evictMonthsBefore(firstMonth).catch((error: unknown) => crashReporter.recordError(error))
  }, [firstMonth, crashReporter])

  return <CalendarContext value={calendar}>{children}</CalendarContext>
}

function selectLoadedMonths(results: UseQueryResult<EventMonth>[]): Calendar {
  return results.flatMap((result) => result.data ?? [])
}
