import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { formatCount, joinParts } from '@/domain/textFormats'
import { type Town, TOWN_NAMES } from '@/domain/towns'

interface DaySummary {
  date: IsoDate
  town: Town | null
  eventCount: number
}

/** "3 events on Sun, Jul 11" or "Nothing listed in Chilmark today" */
export function formatDaySummary({ date, town, eventCount }: DaySummary, today: IsoDate): string {
  return joinParts(
    [
      eventCount === 0 ? 'Nothing listed' : formatCount(eventCount, 'event'),
      town && `in ${TOWN_NAMES[town]}`,
      date === today ? 'today' : `on ${formatDate(date)}`,
    ],
    ' ',
  )
}
