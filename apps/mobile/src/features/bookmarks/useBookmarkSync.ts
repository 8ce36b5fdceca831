import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { clampDate, getMonth } from '@/domain/dates'
import { type Calendar, useCalendar } from '@/features/events/CalendarProvider'
import { isEventPast } from '@/features/events/eventProgress'
import { weekendsQuery } from '@/features/weekends/queries'
import { useNow, useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { applyNewestSnapshot, type Bookmark, BOOKMARKS } from './bookmarks'
import { buildLatestSnapshotQuery } from './queries'
import { createSnapshot, type Snapshot } from './snapshot'

/** Keeps the `current` snapshot of each bookmark up to date. */
export function useBookmarkSync(): void {
  const { crashReporter } = useServices()
  const [bookmarks, updateBookmarks] = useUserData(BOOKMARKS)
  const candidates = useCandidateSnapshots(bookmarks)

  useEffect(() => {
    const applyCandidates = (bookmark: Bookmark): Bookmark =>
      applyNewestSnapshot(bookmark, candidates)
    if (bookmarks.every((bookmark) => applyCandidates(bookmark) === bookmark)) return
    updateBookmarks((stored) => stored.map(applyCandidates)).catch((error: unknown) =>
      crashReporter.recordError(error),
    )
  }, [bookmarks, candidates, updateBookmarks, crashReporter])
}

/** The cached versions of `bookmarks`, and the server's version of each one that the cache lacks. */
function useCandidateSnapshots(bookmarks: Bookmark[]): Snapshot[] {
  const now = useNow()
  const today = useToday()
  const calendar = useCalendar()
  const { data: weekends } = useQuery(weekendsQuery)
  const cachedSnapshots = useMemo(
    () => listCachedSnapshots(bookmarks, calendar, weekends ?? []),
    [bookmarks, calendar, weekends],
  )

  const isCacheLoaded = ({ kind, firstDate, lastDate }: Snapshot): boolean =>
    kind === 'event'
      ? calendar.some(({ month }) => month === getMonth(clampDate(today, firstDate, lastDate)))
      : weekends !== undefined

  const fetchedSnapshots = useQueries({
    queries: bookmarks
      .map(({ current }) => current)
      .filter(
        (snapshot) => snapshot.scheduleStatus !== 'removed' && !isEventPast(snapshot, now, today),
      )
      .filter(isCacheLoaded)
      .filter((snapshot) => !cachedSnapshots.some(({ id }) => id === snapshot.id))
      .map(buildLatestSnapshotQuery),
    combine: selectFetchedSnapshots,
  })

  return useMemo(
    () => [...cachedSnapshots, ...fetchedSnapshots],
    [cachedSnapshots, fetchedSnapshots],
  )
}

/** Months are refreshed separately, so one event can be cached in several versions. */
function listCachedSnapshots(
  bookmarks: Bookmark[],
  calendar: Calendar,
  weekends: PublicWeekend[],
): Snapshot[] {
  const savedIds = new Set(bookmarks.map(({ id }) => id))
  const isSaved = ({ id }: { id: string }): boolean => savedIds.has(id)
  return [
    ...calendar
      .flatMap(({ events }) => events.filter(isSaved))
      .map((event) => createSnapshot({ kind: 'event', event })),
    ...weekends.filter(isSaved).map((weekend) => createSnapshot({ kind: 'weekend', weekend })),
  ]
}

function selectFetchedSnapshots(results: UseQueryResult<Snapshot>[]): Snapshot[] {
  return results.flatMap((result) => result.data ?? [])
}
