import type { UseQueryOptions } from '@tanstack/react-query'

import { listWeekends } from '@/api/generated/sdk.gen'
import { fetchEvent } from '@/features/events/queries'

import { createSnapshot, getInterval, type Snapshot } from './snapshot'

/** How far the device clock may be behind the server's. */
const MAX_CLOCK_SKEW_MS = 60 * 60_000

/** Fetches a listing that is missing from the cache. The result is never persisted or reused. */
export function buildLatestSnapshotQuery(snapshot: Snapshot): UseQueryOptions<Snapshot> {
  return {
    queryKey: ['latestSnapshot', snapshot.id, snapshot.updatedAt],
    queryFn: () =>
      snapshot.kind === 'event' ? fetchEventSnapshot(snapshot) : fetchWeekendSnapshot(snapshot),
    gcTime: 0,
  }
}

async function fetchEventSnapshot(snapshot: Snapshot): Promise<Snapshot> {
  const event = await fetchEvent(snapshot.id)
  return event ? createSnapshot({ kind: 'event', event }) : markRemoved(snapshot)
}

async function fetchWeekendSnapshot(snapshot: Snapshot): Promise<Snapshot> {
  const { data: weekends } = await listWeekends()
  const weekend = weekends.find(({ id }) => id === snapshot.id)
  if (weekend) return createSnapshot({ kind: 'weekend', weekend })
  // The list also omits the weekends that have ended.
  const mayHaveEnded = getInterval(snapshot).end <= Date.now() + MAX_CLOCK_SKEW_MS
  return mayHaveEnded ? snapshot : markRemoved(snapshot)
}

function markRemoved(snapshot: Snapshot): Snapshot {
  return { ...snapshot, scheduleStatus: 'removed', scheduleStatusNote: null }
}
