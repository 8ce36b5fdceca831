import { BOOKMARKS, createBookmark } from '@/features/bookmarks/bookmarks'
import { writeUserData } from '@/storage/userData'

import { returnFromBackground, setOnline } from './actions'
import { createFakeServices } from './fakeServices'
import { renderApp, restartApp } from './renderApp'
import { buildEventSnapshot, buildWeekendSnapshot } from './snapshotFactories'

/** Call before `renderApp`. Each bookmark gets a reminder if `leadTime` is given. */
export function storeBookmarks({ events = [], weekends = [], leadTime = null }) {
  const snapshots = [...events.map(buildEventSnapshot), ...weekends.map(buildWeekendSnapshot)]
  return writeUserData(BOOKMARKS, () =>
    snapshots.map((snapshot) => ({ ...createBookmark(snapshot), leadTime })),
  )
}

/** Opens Saved with a bookmark for each of the API's `events` and `weekends`. */
export async function renderSaved({ leadTime, ...options }) {
  await storeBookmarks({ leadTime, ...options })
  return renderApp('/saved', options)
}

/** Modifies a record of the mock API as an editor's save does, then lets the app refetch. */
export function editRecord(record, fields) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1000).toISOString()
  Object.assign(record, fields, { updatedAt })
  return returnFromBackground()
}

export async function restartOffline(url) {
  await setOnline(false)
  return restartApp(url, { services: createFakeServices({ isOnline: false }) })
}
