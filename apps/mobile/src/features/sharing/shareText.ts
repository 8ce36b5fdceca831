import { joinParts } from '@/domain/textFormats'
import {
  formatLocation,
  getRoutePath,
  type Snapshot,
  SNAPSHOT_STATUS_LABELS,
} from '@/features/bookmarks/snapshot'
import { formatEventDates, formatEventTimeWithZone } from '@/features/events/eventFormats'

import { buildShareUrl } from './shareLinks'

/** The link has its own line, so that other apps do not join punctuation to it. */
export function formatListingText(snapshot: Snapshot, publicUrl: string): string {
  return joinParts(
    [
      joinParts([SNAPSHOT_STATUS_LABELS[snapshot.scheduleStatus], snapshot.title], ': '),
      formatTimeAndLocation(snapshot),
      buildShareUrl(publicUrl, getRoutePath(snapshot)),
    ],
    '\n',
  )
}

export function formatPlanText(title: string, snapshots: Snapshot[], publicUrl: string): string {
  return [title, ...snapshots.map((snapshot) => formatListingText(snapshot, publicUrl))].join(
    '\n\n',
  )
}

/** "Sat, Jul 10 · 7:00 PM ET", then the location on a second line. */
export function formatTimeAndLocation(snapshot: Snapshot): string {
  const timeText = joinParts([
    formatEventDates(snapshot),
    !snapshot.allDay && formatEventTimeWithZone(snapshot),
  ])
  return joinParts([timeText, formatLocation(snapshot)], '\n')
}
