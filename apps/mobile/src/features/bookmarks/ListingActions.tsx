import { selectionAsync } from 'expo-haptics'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/IconButton'
import { useShowToast } from '@/components/ToastProvider'
import { usePublicUrl } from '@/features/config/queries'
import { getDefaultLeadTime } from '@/features/reminders/leadTimes'
import { ReminderButton } from '@/features/reminders/ReminderButton'
import { useSetReminder } from '@/features/reminders/useSetReminder'
import { ShareButton } from '@/features/sharing/ShareButton'
import { formatListingText } from '@/features/sharing/shareText'
import { useNow } from '@/services/ClockProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { BOOKMARKS } from './bookmarks'
import type { Listing } from './Listing'
import { createSnapshot } from './snapshot'
import { useBookmarkActions } from './useBookmarkActions'

/** The `actions` of a detail screen: Save and Share, and the reminder once it is saved. */
export function ListingActions({ listing }: { listing: Listing }): ReactNode {
  const [bookmarks] = useUserData(BOOKMARKS)
  const { saveListing, removeBookmarks } = useBookmarkActions()
  const setReminder = useSetReminder()
  const showToast = useShowToast()
  const publicUrl = usePublicUrl()
  const now = useNow()
  const snapshot = createSnapshot(listing)
  const bookmark = bookmarks.find(({ id }) => id === snapshot.id)

  async function toggleBookmark(): Promise<void> {
    void selectionAsync()
    if (bookmark) return removeBookmarks([bookmark])
    if (!(await saveListing(snapshot))) return
    const leadTime = getDefaultLeadTime(snapshot, now)
    showToast({
      message: 'Added to Saved',
      action: leadTime && { label: 'Remind me', onPress: () => setReminder(snapshot, leadTime) },
    })
  }

  return (
    <>
      {bookmark && <ReminderButton bookmark={bookmark} variant="icon" />}
      <IconButton
        icon={BookmarkIcon}
        accessibilityLabel={bookmark ? 'Remove from Saved' : 'Save'}
        isActive={bookmark !== undefined}
        onPress={toggleBookmark}
      />
      <ShareButton title={snapshot.title} message={formatListingText(snapshot, publicUrl)} />
    </>
  )
}
