import { clsx } from 'clsx'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
import type { IsoDate } from '@/domain/dates'
import { listAvailableLeadTimes } from '@/features/reminders/leadTimes'
import { ReminderButton } from '@/features/reminders/ReminderButton'
import { useNow } from '@/services/ClockProvider'

import type { Bookmark } from '../bookmarks'
import type { Snapshot } from '../snapshot'
import { useBookmarkActions } from '../useBookmarkActions'
import { ListingSummary } from './ListingSummary'

interface SavedRowProps {
  bookmark: Bookmark
  /** The day under which the row is listed. Without it, the row shows the listing's dates. */
  date?: IsoDate
  overlaps?: Snapshot[]
}

export function SavedRow({ bookmark, date, overlaps = [] }: SavedRowProps): ReactNode {
  const { removeBookmarks } = useBookmarkActions()
  const leadTimes = listAvailableLeadTimes(bookmark.current, useNow())
  // A reminder refers to the first day, so the rows of later days omit it.
  const canRemind = leadTimes.length > 0 && date === bookmark.current.firstDate
  const isTwoColumn = useIsTwoColumnLayout()
  const reminderButton = <ReminderButton bookmark={bookmark} variant="labeled" />
  return (
    <View>
      <View className={clsx('flex-row', isTwoColumn ? 'items-center gap-2' : 'items-start')}>
        <ListingSummary snapshot={bookmark.current} date={date} overlaps={overlaps} />
        {canRemind && isTwoColumn && reminderButton}
        <Pressable
          role="button"
          aria-label={`Remove ${bookmark.current.title} from Saved`}
          onPress={() => removeBookmarks([bookmark])}
          className="my-1.5 mr-1.5 size-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={BookmarkIcon} color="primary-text" isFilled />
        </Pressable>
      </View>
      {canRemind && !isTwoColumn && (
        <View className="-mt-2 flex-row px-4 pb-3.5 pt-1">{reminderButton}</View>
      )}
    </View>
  )
}
