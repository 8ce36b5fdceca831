import { useToday } from '@/services/ClockProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { BOOKMARKS } from './bookmarks'
import { hasChangeNotice } from './changes'

/** `savedCount` excludes bookmarks of earlier days. */
export function useBookmarkCounts(): { savedCount: number; changedCount: number } {
  const [bookmarks] = useUserData(BOOKMARKS)
  const today = useToday()
  return {
    savedCount: bookmarks.filter(({ current }) => current.lastDate >= today).length,
    changedCount: bookmarks.filter(hasChangeNotice).length,
  }
}
