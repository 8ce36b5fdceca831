import { queryOptions, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { getConfig } from '@/api/generated/sdk.gen'
import { CONTENT_KEY } from '@/api/queryClient'
import { type IsoDate, type IsoMonth, listMonths, shiftDate } from '@/domain/dates'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'

/** Applies until the first `/config` response, so that the submit form works on a first launch offline. */
const DEFAULT_MAX_EVENT_DATE = '2027-12-31'

export const configQuery = queryOptions({
  queryKey: [CONTENT_KEY, 'config'],
  queryFn: async () => (await getConfig()).data,
})

export function useMaxEventDate(): IsoDate {
  return useQuery(configQuery).data?.maxEventDate ?? DEFAULT_MAX_EVENT_DATE
}

/** The origin of share pages and calendar feeds. */
export function usePublicUrl(): string {
  const { apiUrl } = useServices()
  return useQuery(configQuery).data?.publicUrl ?? apiUrl
}

/** The months that the phone caches. Yesterday is included for events that run past midnight. */
export function useCalendarMonths(): IsoMonth[] {
  const today = useToday()
  const maxEventDate = useMaxEventDate()
  return useMemo(
    () => listMonths(shiftDate(today, -1), maxEventDate > today ? maxEventDate : today),
    [today, maxEventDate],
  )
}
