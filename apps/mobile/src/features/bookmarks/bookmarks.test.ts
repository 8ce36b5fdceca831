import { buildEventSnapshot } from '@tests/snapshotFactories'

import { addBookmarks, applyNewestSnapshot, createBookmark } from './bookmarks'

const SAVED_VERSION = buildEventSnapshot({ updatedAt: '2027-07-02T09:00:00-04:00' })
const OLDER_VERSION = { ...SAVED_VERSION, updatedAt: '2027-07-01T09:00:00-04:00' }
const NEWER_VERSION = { ...SAVED_VERSION, updatedAt: '2027-07-03T09:00:00-04:00' }
const REMOVAL = { ...SAVED_VERSION, scheduleStatus: 'removed' }

describe('applyNewestSnapshot', () => {
  it('applies the newest of several cached versions', () => {
    const bookmark = createBookmark(OLDER_VERSION)

    expect(applyNewestSnapshot(bookmark, [NEWER_VERSION, SAVED_VERSION]).current).toBe(
      NEWER_VERSION,
    )
  })

  it('ignores a version older than the saved one', () => {
    const bookmark = createBookmark(SAVED_VERSION)

    expect(applyNewestSnapshot(bookmark, [OLDER_VERSION])).toBe(bookmark)
  })

  it('ignores another listing', () => {
    const bookmark = createBookmark(SAVED_VERSION)

    expect(applyNewestSnapshot(bookmark, [{ ...NEWER_VERSION, id: 'other' }])).toBe(bookmark)
  })

  it('ignores a cached copy of the version that was removed', () => {
    const bookmark = createBookmark(REMOVAL)

    expect(applyNewestSnapshot(bookmark, [SAVED_VERSION])).toBe(bookmark)
  })

  it('ignores the removal of an earlier version', () => {
    const bookmark = createBookmark(NEWER_VERSION)

    expect(applyNewestSnapshot(bookmark, [REMOVAL])).toBe(bookmark)
  })
})

describe('addBookmarks', () => {
  it('keeps the reminder of a listing that is saved twice', () => {
    const existing = { ...createBookmark(SAVED_VERSION), leadTime: 'hour' }

    expect(addBookmarks([existing], [createBookmark(SAVED_VERSION)])).toEqual([existing])
  })
})
