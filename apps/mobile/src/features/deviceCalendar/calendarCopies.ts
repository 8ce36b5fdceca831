import * as z from 'zod'

import { describeChanges } from '@/features/bookmarks/changes'
import { type Snapshot, snapshotSchema } from '@/features/bookmarks/snapshot'
import type { UserDataEntry } from '@/storage/userData'
import { useUserData } from '@/storage/UserDataProvider'

/**
 * The version of each listing that was last added to the device calendar, by id. Calendar access is
 * write-only, so the app cannot read or update the entries themselves.
 */
export const CALENDAR_COPIES: UserDataEntry<Record<string, Snapshot>> = {
  key: 'calendarCopies',
  version: 1,
  schema: z.record(z.string(), snapshotSchema),
  defaultValue: {},
}

export function useCalendarCopyStatus(snapshot: Snapshot): 'absent' | 'current' | 'outdated' {
  const [copies] = useUserData(CALENDAR_COPIES)
  const copy = copies[snapshot.id]
  if (!copy) return 'absent'
  return describeChanges(copy, snapshot).length > 0 ? 'outdated' : 'current'
}
