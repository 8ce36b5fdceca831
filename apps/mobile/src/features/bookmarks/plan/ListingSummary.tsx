import { router } from 'expo-router'
import Layers from 'lucide-react-native/icons/layers-2'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Cover } from '@/components/Cover'
import { MetadataLine } from '@/components/MetadataLine'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import type { IsoDate } from '@/domain/dates'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { EVENT_CATEGORY_ICONS } from '@/features/events/eventCategories'
import { formatEventDateTime, formatEventTimeOnDate } from '@/features/events/eventFormats'
import { isEventPast } from '@/features/events/eventProgress'
import { useIsLargeText } from '@/services/accessibility'
import { useNow, useToday } from '@/services/ClockProvider'

import { canOpenDetail, getRoutePath, type Snapshot, SNAPSHOT_STATUS_LABELS } from '../snapshot'
import { IconLabel } from './IconLabel'

interface ListingSummaryProps {
  snapshot: Snapshot
  date: IsoDate | undefined
  overlaps: Snapshot[]
}

/** The part of a `SavedRow` that opens the listing. */
export function ListingSummary({ snapshot, date, overlaps }: ListingSummaryProps): ReactNode {
  const { title, category, illustrationKey, coverUrl, place, town, scheduleStatus } = snapshot
  const isLargeText = useIsLargeText()
  const today = useToday()
  const isEnded = isEventPast(snapshot, useNow(), today)
  const statusLabel =
    SNAPSHOT_STATUS_LABELS[scheduleStatus] ?? (isEnded && date ? 'Ended' : undefined)
  const isInactive = isEnded || scheduleStatus !== 'scheduled'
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
      disabled={!canOpenDetail(snapshot, today)}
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
          <IconLabel
            icon={category && EVENT_CATEGORY_ICONS[category]}
            label={date ? formatEventTimeOnDate(snapshot, date) : dateTimeText}
            color={isInactive ? 'muted-foreground' : 'primary-text'}
          />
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
          <View className="pt-1">
            <IconLabel icon={Layers} label={overlapText} color="destructive" />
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
