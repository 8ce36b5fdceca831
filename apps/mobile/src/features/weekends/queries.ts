import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query'

import { listHolidays, listWeekends } from '@/api/generated/sdk.gen'
import type { Holiday } from '@/api/generated/types.gen'
import { CONTENT_KEY } from '@/api/queryClient'
import { useCalendarMonths } from '@/features/config/queries'

export const weekendsQuery = queryOptions({
  queryKey: [CONTENT_KEY, 'weekends'],
  queryFn: async () => (await listWeekends()).data,
})

/** The loaded holidays of every year that the calendar covers. */
export function useHolidays(): Holiday[] {
  const years = new Set(useCalendarMonths().map((month) => Number(month.slice(0, 4))))
  return useQueries({
    queries: [...years].map((year) => ({
      queryKey: [CONTENT_KEY, 'holidays', year],
      queryFn: async () => (await listHolidays({ query: { year } })).data,
    })),
    combine: concatenateHolidays,
  })
}

function concatenateHolidays(results: UseQueryResult<Holiday[]>[]): Holiday[] {
  return results.flatMap((result) => result.data ?? [])
}
