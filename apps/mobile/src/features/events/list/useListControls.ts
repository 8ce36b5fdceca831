import { router } from 'expo-router'
import { useState } from 'react'
import * as z from 'zod'

import type { EventCategory } from '@/api/generated/types.gen'
import { usePreference } from '@/components/usePreference'
import { clampDate, type IsoDate } from '@/domain/dates'
import { type Town, TOWNS } from '@/domain/towns'
import { useTrackUsage } from '@/features/analytics/usageTracking'
import { useMaxEventDate } from '@/features/config/queries'
import { useToday } from '@/services/ClockProvider'
import type { UserDataEntry } from '@/storage/userData'

import { useDateParam } from '../useDateParam'
import type { EventFilter } from './eventFilter'

export const TOWN_FILTER_PREFERENCE: UserDataEntry<Town | null> = {
  key: 'townFilter',
  version: 1,
  schema: z.enum(TOWNS).nullable(),
  defaultValue: null,
}

export interface ListControls {
  filter: EventFilter
  /** The day at which the list starts. */
  selectedDate: IsoDate
  /** The inclusive range of selectable dates. */
  dateBounds: { from: IsoDate; to: IsoDate }
  selectTown: (town: Town | null) => void
  selectCategory: (category: EventCategory | null) => void
  selectDate: (date: IsoDate) => void
}

/** The date is a route parameter, so that other screens can link to a day. */
export function useListControls(): ListControls {
  const today = useToday()
  const maxEventDate = useMaxEventDate()
  const lastDate = maxEventDate > today ? maxEventDate : today
  const selectedDate = clampDate(useDateParam() ?? today, today, lastDate)
  const trackUsage = useTrackUsage('events')

  const [storedTown, storeTown] = usePreference(TOWN_FILTER_PREFERENCE)
  // Separate from the stored value, so that the filter works even if storage is full.
  const [filter, setFilter] = useState<EventFilter>({ town: storedTown, category: null })

  return {
    filter,
    selectedDate,
    dateBounds: { from: today, to: lastDate },
    selectTown(town) {
      trackUsage('filterUsed')
      setFilter({ ...filter, town })
      storeTown(town)
    },
    selectCategory(category) {
      trackUsage('filterUsed')
      setFilter({ ...filter, category })
    },
    selectDate(date) {
      trackUsage('filterUsed')
      router.setParams({ date })
    },
  }
}
