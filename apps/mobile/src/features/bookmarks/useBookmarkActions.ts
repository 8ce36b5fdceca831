import { useShowToast } from '@/components/ToastProvider'
import { useUserDataStore } from '@/storage/UserDataProvider'

import {
  addBookmarks,
  type Bookmark,
  BOOKMARKS,
  createBookmark,
  excludeBookmarks,
} from './bookmarks'
import type { Snapshot } from './snapshot'

/** If storage fails, an action shows an error, and its `boolean` result is false. */
interface BookmarkActions {
  saveListing: (snapshot: Snapshot) => Promise<boolean>
  updateBookmark: (id: string, fields: Partial<Bookmark>) => Promise<boolean>
  /** Offers Undo. */
  removeBookmarks: (bookmarks: Bookmark[]) => Promise<void>
}

export function useBookmarkActions(): BookmarkActions {
  const userDataStore = useUserDataStore()
  const showToast = useShowToast()

  async function writeBookmarks(transform: (stored: Bookmark[]) => Bookmark[]): Promise<boolean> {
    try {
      await userDataStore.updateValue(BOOKMARKS, transform)
      return true
    } catch {
      showToast({ message: 'That didn’t save. Free up some space and try again.' })
      return false
    }
  }

  return {
    saveListing: (snapshot) =>
      writeBookmarks((stored) => addBookmarks(stored, [createBookmark(snapshot)])),
    updateBookmark: (id, fields) =>
      writeBookmarks((stored) =>
        stored.map((bookmark) => (bookmark.id === id ? { ...bookmark, ...fields } : bookmark)),
      ),
    async removeBookmarks(bookmarks) {
      if (!(await writeBookmarks((stored) => excludeBookmarks(stored, bookmarks)))) return
      showToast({
        message: 'Removed from Saved',
        action: {
          label: 'Undo',
          onPress: () => writeBookmarks((stored) => addBookmarks(stored, bookmarks)),
        },
      })
    },
  }
}
