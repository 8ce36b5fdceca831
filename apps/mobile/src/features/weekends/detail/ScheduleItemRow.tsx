import { clsx } from 'clsx'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { PublicScheduleItem } from '@/api/generated/types.gen'
import { Icon } from '@/components/Icon'
import { ROW_CLASSES } from '@/components/Row'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { Text } from '@/components/Text'
import { formatTime } from '@/domain/dateFormats'
import { findEvent } from '@/features/events/calendarLookup'
import { useCalendar } from '@/features/events/CalendarProvider'
import { getEventHref } from '@/features/events/eventSelection'
import { useIsLargeText } from '@/services/accessibility'

/** The API sets `item.eventId` only while the linked event is public. */
export function ScheduleItemRow({ item }: { item: PublicScheduleItem }): ReactNode {
  const { eventId, day } = item
  if (eventId === null) {
    return (
      <View accessible className={ROW_CLASSES}>
        <ScheduleItemText item={item} />
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      onPress={() => router.push(getEventHref({ eventId, date: day }))}
      className={clsx(ROW_CLASSES, 'active:opacity-60')}
    >
      <ScheduleItemText item={item} />
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  )
}

function ScheduleItemText({ item }: { item: PublicScheduleItem }): ReactNode {
  const isLargeText = useIsLargeText()
  const calendar = useCalendar()
  const linkedEvent = item.eventId === null ? undefined : findEvent(calendar, item.eventId)
  return (
    <View className={clsx('flex-1 gap-x-3', !isLargeText && 'flex-row items-center')}>
      <Text variant="metadataStrong" color="primary-text" className="min-w-16 shrink-0">
        {item.time === null ? 'All day' : formatTime(item.time)}
      </Text>
      <View className="shrink">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong" className="shrink">
            {item.title}
          </Text>
          {linkedEvent && <ScheduleStatusTag status={linkedEvent.scheduleStatus} />}
        </View>
        {item.place !== null && (
          <Text variant="metadata" color="muted-foreground">
            {item.place}
          </Text>
        )}
      </View>
    </View>
  )
}
