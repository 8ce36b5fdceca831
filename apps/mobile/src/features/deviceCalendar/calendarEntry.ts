import { joinParts } from '@/domain/textFormats'
import { getListingRecord, type Listing } from '@/features/bookmarks/Listing'
import {
  createSnapshot,
  formatLocation,
  getInterval,
  getRoutePath,
} from '@/features/bookmarks/snapshot'
import { buildShareUrl } from '@/features/sharing/shareLinks'
import type { CalendarEntry } from '@/services/Services'

export function buildCalendarEntry(listing: Listing, publicUrl: string): CalendarEntry {
  const { description, url } = getListingRecord(listing)
  const snapshot = createSnapshot(listing)
  const { title, allDay, firstDate, lastDate } = snapshot
  const { start, end } = getInterval(snapshot)
  return {
    title,
    location: `${formatLocation(snapshot) || 'Martha’s Vineyard'}, MA`,
    notes: joinParts([description, url, buildShareUrl(publicUrl, getRoutePath(snapshot))], '\n\n'),
    period: allDay
      ? { allDay, firstDate, lastDate }
      : { allDay, startsAt: new Date(start), endsAt: new Date(end) },
  }
}
