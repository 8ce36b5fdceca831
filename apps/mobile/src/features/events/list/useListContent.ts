import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { getMonth, type IsoDate, shiftDate } from '@/domain/dates'
import { weekendsQuery } from '@/features/weekends/queries'
import { useNow, useToday } from '@/services/ClockProvider'

import { useCalendar } from '../CalendarProvider'
import { type UnloadedMonth, useUnloadedMonths } from '../useUnloadedMonths'
import { type EventFilter, listFilteredDays } from './eventFilter'
import { buildDayItems, buildOvernightItems, type EventListItem } from './listItems'

export interface ListContent {
  items: EventListItem[]
  /** `items` stop before this month, so that its days are never presented as empty. */
  unloadedMonth: UnloadedMonth | undefined
  /** The number of matching events, or undefined if the month of `date` has not loaded. */
  getEventCount: (date: IsoDate) => number | undefined
}

export function useListContent(selectedDate: IsoDate, filter: EventFilter): ListContent {
  const now = useNow()
  const today = useToday()
  const calendar = useCalendar()
  const { data: weekends } = useQuery(weekendsQuery)
  const unloadedMonth = useUnloadedMonths().find(({ month }) => month >= getMonth(selectedDate))
  const endMonth = unloadedMonth?.month

  const days = useMemo(() => listFilteredDays(calendar, filter), [calendar, filter])

  const dayItems = useMemo(() => {
    const listedDays = days.filter(
      ({ date }) => date >= selectedDate && (!endMonth || getMonth(date) < endMonth),
    )
    return buildDayItems(listedDays, weekends ?? [])
  }, [days, selectedDate, endMonth, weekends])

  const items = useMemo(() => {
    const yesterday = shiftDate(today, -1)
    const previousDay = days.find(({ date }) => date === yesterday)
    if (selectedDate !== today || !previousDay) return dayItems
    return buildOvernightItems(previousDay, now).concat(dayItems)
  }, [days, dayItems, selectedDate, today, now])

  return {
    items,
    unloadedMonth,
    getEventCount: (date) => days.find((day) => day.date === date)?.events.length,
  }
}
