import * as z from 'zod'

import { LEAD_TIMES } from '@/features/reminders/leadTimes'
import type { UserDataEntry } from '@/storage/userData'

import { type Snapshot, snapshotSchema } from './snapshot'

const bookmarkSchema = z.object({
  id: z.string(),
  /** The newest known version. */
  current: snapshotSchema,
  /** The version that the user last saw. A change notice describes its difference from `current`. */
  acknowledged: snapshotSchema,
  /** Null if the reminder is off. */
  leadTime: z.enum(LEAD_TIMES).nullable(),
})

export type Bookmark = z.infer<typeof bookmarkSchema>

export const BOOKMARKS: UserDataEntry<Bookmark[]> = {
  key: 'bookmarks',
  version: 1,
  schema: z.array(bookmarkSchema),
  defaultValue: [],
}

export function createBookmark(snapshot: Snapshot): Bookmark {
  return { id: snapshot.id, current: snapshot, acknowledged: snapshot, leadTime: null }
}

/** An existing bookmark with the same id is kept. */
export function addBookmarks(bookmarks: Bookmark[], additions: Bookmark[]): Bookmark[] {
  return [...bookmarks, ...excludeBookmarks(additions, bookmarks)]
}

export function excludeBookmarks(bookmarks: Bookmark[], exclusions: Bookmark[]): Bookmark[] {
  const excludedIds = new Set(exclusions.map(({ id }) => id))
  return bookmarks.filter(({ id }) => !excludedIds.has(id))
}

/** Returns `bookmark` itself if no element of `candidates` is a newer version of it. */
export function applyNewestSnapshot(bookmark: Bookmark, candidates: Snapshot[]): Bookmark {
  let { current } = bookmark
  for (const candidate of candidates) {
    if (candidate.id === bookmark.id && isNewer(candidate, current)) current = candidate
  }
  return current === bookmark.current ? bookmark : { ...bookmark, current }
}

function isNewer(candidate: Snapshot, current: Snapshot): boolean {
  const differenceMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt)
  if (differenceMs !== 0) return differenceMs > 0
  // A removal has the `updatedAt` of the version that it removes, so a stale copy cannot undo it.
  return candidate.scheduleStatus === 'removed' && current.scheduleStatus !== 'removed'
}
