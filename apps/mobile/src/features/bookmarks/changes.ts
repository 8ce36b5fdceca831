import { formatDate, formatTime } from '@/domain/dateFormats'
import { splitTimestamp } from '@/domain/islandTime'
import { formatEventDates } from '@/features/events/eventFormats'

import type { Bookmark } from './bookmarks'
import { formatLocation, type Snapshot, SNAPSHOT_STATUS_LABELS } from './snapshot'

export function hasChangeNotice({ acknowledged, current }: Bookmark): boolean {
  return describeChanges(acknowledged, current).length > 0
}

/** Returns one description for each difference that affects a plan: status, time and location. */
export function describeChanges(previous: Snapshot, current: Snapshot): string[] {
  if (current.scheduleStatus !== 'scheduled') {
    const isSameStatus = current.scheduleStatus === previous.scheduleStatus
    return isSameStatus ? [] : [SNAPSHOT_STATUS_LABELS[current.scheduleStatus]]
  }
  return [
    previous.scheduleStatus === 'scheduled' ? null : 'Back on',
    describeStartChange(previous, current) ?? describeEndChange(previous, current),
    describeLocationChange(previous, current),
  ].filter((description) => description !== null)
}

function describeStartChange(previous: Snapshot, current: Snapshot): string | null {
  if (previous.startsAt === current.startsAt) return null
  return `Moved from ${previous.allDay ? formatEventDates(previous) : formatTimestamp(previous.startsAt)}`
}

function describeEndChange(previous: Snapshot, current: Snapshot): string | null {
  if (!previous.endsAt || !isReplaced(previous.endsAt, current.endsAt)) return null
  const endText = previous.allDay
    ? formatDate(previous.lastDate, 'long')
    : formatTimestamp(previous.endsAt)
  return `End moved from ${endText}`
}

function describeLocationChange(previous: Snapshot, current: Snapshot): string | null {
  const hasMoved =
    isReplaced(previous.place, current.place) ||
    isReplaced(previous.address, current.address) ||
    isReplaced(previous.town, current.town)
  return hasMoved ? `Moved from ${formatLocation(previous)}` : null
}

/** Adding or clearing an optional value is not a replacement. */
function isReplaced(previousValue?: string | null, currentValue?: string | null): boolean {
  return Boolean(previousValue && currentValue) && previousValue !== currentValue
}

/** "9 PM Friday, Aug 20" */
function formatTimestamp(timestamp: string): string {
  const { date, time } = splitTimestamp(timestamp)
  return `${formatTime(time).replace(':00', '')} ${formatDate(date, 'long')}`
}
