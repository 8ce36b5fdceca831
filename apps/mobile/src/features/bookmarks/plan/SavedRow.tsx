import { router } from 'expo-router'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import Layers from 'lucide-react-native/icons/layers-2'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Cover } from '@/components/Cover'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import type { IsoDate } from '@/domain/dates'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { EVENT_CATEGORY_ICONS } from '@/features/events/eventCategories'
import { formatEventDateTime, formatEventTimeOnDate } from '@/features/events/eventFormats'
import { isEventPast } from '@/features/events/eventProgress'
import { listAvailableLeadTimes } from '@/features/reminders/leadTimes'
import { ReminderButton } from '@/features/reminders/ReminderButton'
import { useIsLargeText } from '@/services/accessibility'
import { useNow, useToday } from '@/services/ClockProvider'

import type { Bookmark } from '../bookmarks'
import { getRoutePath, type Snapshot, SNAPSHOT_STATUS_LABELS } from '../snapshot'
import { useBookmarkActions } from '../useBookmarkActions'

interface SavedRowProps {
  bookmark: Bookmark
  /** The day under which the row is listed. Without it, the row shows the listing's dates. */
  date?: IsoDate
  overlaps?: Snapshot[]
}

export function SavedRow({ bookmark, date, overlaps = [] }: SavedRowProps): ReactNode {
  const { removeBookmarks } = useBookmarkActions()
  const canRemind = listAvailableLeadTimes(bookmark.current, useNow()).length > 0
  return (
    <View>
      <View className="flex-row items-start">
        <ListingSummary snapshot={bookmark.current} date={date} overlaps={overlaps} />
        <Pressable
          role="button"
          aria-label={`Remove ${bookmark.current.title} from Saved`}
          onPress={() => removeBookmarks([bookmark])}
          className="mr-1.5 mt-1.5 size-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={BookmarkIcon} color="primary-text" isFilled />
        </Pressable>
      </View>
      {canRemind && (
        <View className="-mt-2 flex-row px-4 pb-3.5 pt-1">
          <ReminderButton bookmark={bookmark} variant="labeled" />
        </View>
      )}
    </View>
  )
}

interface ListingSummaryProps {
  snapshot: Snapshot
  date: IsoDate | undefined
  overlaps: Snapshot[]
}

function ListingSummary({ snapshot, date, overlaps }: ListingSummaryProps): ReactNode {
  const { title, category, illustrationKey, coverUrl, place, town, scheduleStatus } = snapshot
  const isLargeText = useIsLargeText()
  const isEnded = isEventPast(snapshot, useNow(), useToday())
  const statusLabel =
    SNAPSHOT_STATUS_LABELS[scheduleStatus] ?? (isEnded && date ? 'Ended' : undefined)
  const isInactive = isEnded || scheduleStatus !== 'scheduled'
  const timeColor = isInactive ? 'muted-foreground' : 'primary-text'
  const dateTimeText = formatEventDateTime(snapshot)
  const locationParts = [place ?? 'Big weekend', town && TOWN_NAMES[town]]
  const overlapText = isEnded ? undefined : formatOverlaps(overlaps)

  return (
    <Pressable
      role="button"
      aria-label={joinParts(
        [statusLabel, title, dateTimeText, ...locationParts, overlapText],
        ', ',
      )}
      disabled={scheduleStatus === 'removed' || (isEnded && snapshot.kind === 'weekend')}
      onPress={() => router.navigate(getRoutePath(snapshot))}
      className="flex-1 flex-row items-center gap-3 py-3.5 pl-4 active:opacity-60"
    >
      {illustrationKey !== undefined && !isLargeText && (
        <View className="size-16 overflow-hidden rounded-2xl bg-muted">
          <Cover source={{ illustrationKey, coverUrl }} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink flex-row items-center gap-1.5">
            {category && <Icon icon={EVENT_CATEGORY_ICONS[category]} size={15} color={timeColor} />}
            <Text variant="metadataStrong" color={timeColor} className="shrink">
              {date ? formatEventTimeOnDate(snapshot, date) : dateTimeText}
            </Text>
          </View>
          {statusLabel !== undefined && (
            <Tag
              label={statusLabel}
              variant={scheduleStatus === 'scheduled' ? 'neutral' : 'destructive'}
            />
          )}
        </View>
        <Text variant="rowTitle" color={isInactive ? 'muted-foreground' : 'foreground'}>
          {title}
        </Text>
        <MetadataLine parts={locationParts} />
        {overlapText !== undefined && (
          <View className="flex-row items-center gap-1.5 pt-1">
            <Icon icon={Layers} size={15} color="destructive" />
            <Text variant="metadataStrong" color="destructive" className="flex-1">
              {overlapText}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  )
}

function formatOverlaps(overlaps: Snapshot[]): string | undefined {
  const [firstOverlap] = overlaps
  if (!firstOverlap) return undefined
  return `Overlaps ${overlaps.length === 1 ? firstOverlap.title : `${overlaps.length} other events`}`
}
