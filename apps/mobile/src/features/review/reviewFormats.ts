import type { SeriesReviewItem } from '@/api/generated/types.gen'
import { formatDate, formatDateRange } from '@/domain/dateFormats'
import { countDaysBetween, getWeekdayIndex, type IsoDate, shiftDate } from '@/domain/dates'
import { splitTimestamp } from '@/domain/islandTime'
import { formatCount, formatNumber, joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { formatEventDates, formatEventTime } from '@/features/events/eventFormats'

import { getRecord, getStart, type ReviewItem } from './reviewItem'
import { listWarnings } from './reviewWarnings'

const DAYS_PER_WEEK = 7

/** "12 waiting, 2 of them within a week" */
export function formatQueueSummary(items: ReviewItem[], today: IsoDate): string {
  const lastDate = shiftDate(today, DAYS_PER_WEEK)
  const urgentCount = items
    .map(getStart)
    .filter(({ date }) => date >= today && date <= lastDate).length
  const countText = urgentCount === items.length ? 'all' : `${formatNumber(urgentCount)} of them`
  const urgentText = items.length === 1 ? 'within a week' : `${countText} within a week`
  return joinParts([`${formatNumber(items.length)} waiting`, urgentCount > 0 && urgentText], ', ')
}

/** "150 selected, 2 with warnings" */
export function formatSelectionSummary(items: ReviewItem[]): string {
  const warnedCount = items.filter((item) => listWarnings(item).length > 0).length
  const warnedText = formatCount(warnedCount, 'with a warning', 'with warnings')
  return joinParts([`${formatNumber(items.length)} selected`, warnedCount > 0 && warnedText], ', ')
}

/** "Submitted event", "Imported from Grange Hall" */
export function formatOrigin({ kind, source, sourceName }: ReviewItem): string {
  if (kind === 'sourceUpdate') return `Update from ${sourceName ?? 'its source'}`
  if (kind === 'weekend') return source === 'submission' ? 'Submitted big weekend' : 'Big weekend'
  const noun = kind === 'series' ? 'repeating event' : 'event'
  if (source === 'import') return sourceName ? `Imported from ${sourceName}` : `Imported ${noun}`
  return `${source === 'submission' ? 'Submitted' : 'Draft'} ${noun}`
}

/** "Today", "Yesterday" or "2 days ago" */
export function formatAge(item: ReviewItem, today: IsoDate): string {
  const dayCount = countDaysBetween(splitTimestamp(item.createdAt).date, today)
  if (dayCount <= 0) return 'Today'
  return dayCount === 1 ? 'Yesterday' : `${dayCount} days ago`
}

/** The dates and the time, followed by the year unless it is the current one. */
export function listScheduleParts(item: ReviewItem, today: IsoDate): string[] {
  const year = formatDate(getStart(item).date, 'year')
  const parts = listDateParts(item)
  return year === formatDate(today, 'year') ? parts : [...parts, year]
}

function listDateParts(item: ReviewItem): string[] {
  if (item.kind === 'series') return listSeriesParts(item)
  if (item.kind === 'weekend') {
    return [formatDateRange(item.weekend.startDate, item.weekend.endDate)]
  }
  return [formatEventDates(item.event), formatEventTime(item.event)]
}

/** ["Tuesdays, 10:30 AM", "8 dates from Jul 13"] */
function listSeriesParts({ event, occurrenceDates }: SeriesReviewItem): string[] {
  const hasOneWeekday = new Set(occurrenceDates.map(getWeekdayIndex)).size === 1
  const weekdayText = hasOneWeekday && `${formatDate(event.firstDate, 'weekday')}s`
  return [
    joinParts([weekdayText, formatEventTime(event)], ', '),
    `${formatCount(occurrenceDates.length, 'date')} from ${formatDate(event.firstDate, 'monthDay')}`,
  ]
}

export function formatTown(item: ReviewItem): string {
  const { town } = getRecord(item)
  return town ? TOWN_NAMES[town] : 'Island-wide'
}
