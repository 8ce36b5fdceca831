import * as z from 'zod'

import { zEventCategory } from '@/api/generated/zod.gen'
import { SCHEDULE_STATUS_LABELS } from '@/components/ScheduleStatusTag'
import { type IsoDate, shiftDate } from '@/domain/dates'
import { toInstant } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES, TOWNS } from '@/domain/towns'

import type { Listing } from './Listing'

export const snapshotSchema = z.object({
  kind: z.enum(['event', 'weekend']),
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string().nullable(),
  allDay: z.boolean(),
  firstDate: z.string(),
  lastDate: z.string(),
  town: z.enum(TOWNS).nullable(),
  place: z.string().optional(),
  address: z.string().nullish(),
  category: zEventCategory.optional().catch(undefined),
  illustrationKey: z.string().optional(),
  coverUrl: z.string().nullish(),
  /** 'removed' is the app's own value, for a record that is no longer public. */
  scheduleStatus: z.enum(['scheduled', 'canceled', 'postponed', 'removed']),
  scheduleStatusNote: z.string().nullable(),
  updatedAt: z.string(),
})

/** One version of a listing, as the phone stores it. A weekend has the timing of an all-day event. */
export type Snapshot = z.infer<typeof snapshotSchema>

export const SNAPSHOT_STATUS_LABELS = { ...SCHEDULE_STATUS_LABELS, removed: 'No longer listed' }

/** The duration that calendar entries and overlaps assume for an event without `endsAt`. */
const DEFAULT_DURATION_MS = 60 * 60_000

/** Parsing drops the record's other fields. */
export function createSnapshot(listing: Listing): Snapshot {
  if (listing.kind === 'event') return snapshotSchema.parse({ ...listing.event, kind: 'event' })
  const { startDate, endDate } = listing.weekend
  return snapshotSchema.parse({
    ...listing.weekend,
    kind: 'weekend',
    startsAt: toInstant(startDate).toISOString(),
    endsAt: toInstant(shiftDate(endDate, 1)).toISOString(),
    allDay: true,
    firstDate: startDate,
    lastDate: endDate,
  })
}

export function getRoutePath({ kind, id }: Snapshot): string {
  return `/${kind}s/${id}`
}

/** False if `getRoutePath` leads to "not found". The API serves past events, but no past weekends. */
export function canOpenDetail(
  { kind, lastDate, scheduleStatus }: Snapshot,
  today: IsoDate,
): boolean {
  return scheduleStatus !== 'removed' && (kind === 'event' || lastDate >= today)
}

/** Both bounds are in epoch milliseconds, and `end` is exclusive. */
export function getInterval({ startsAt, endsAt }: Snapshot): { start: number; end: number } {
  const start = Date.parse(startsAt)
  return { start, end: endsAt === null ? start + DEFAULT_DURATION_MS : Date.parse(endsAt) }
}

/** "Grange Hall, 1067 State Road, West Tisbury". Empty for a weekend without a town. */
export function formatLocation({ place, address, town }: Snapshot): string {
  return joinParts([place, address, town && TOWN_NAMES[town]], ', ')
}
