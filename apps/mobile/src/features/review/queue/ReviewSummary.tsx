import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { MetadataLine } from '@/components/MetadataLine'
import { Notice } from '@/components/Notice'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { formatAge, formatOrigin, formatTown, listScheduleParts } from '../reviewFormats'
import { getRecord, type ReviewItem } from '../reviewItem'
import { listWarnings } from '../reviewWarnings'
import { SourceChanges } from '../SourceChanges'

/** The content of a queue card. It has no controls, so it can be inside a pressable. */
export function ReviewSummary({ item }: { item: ReviewItem }): ReactNode {
  const isLargeText = useIsLargeText()
  const today = useToday()
  const { title, scheduleStatus } = getRecord(item)
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <View className={clsx('justify-between gap-x-3 pb-1', !isLargeText && 'flex-row')}>
          <Text
            variant="metadataStrong"
            color="muted-foreground"
            numberOfLines={isLargeText ? undefined : 1}
            className="shrink"
          >
            {formatOrigin(item)}
          </Text>
          <Text variant="metadata" color="muted-foreground">
            {formatAge(item, today)}
          </Text>
        </View>
        <ScheduleStatusTag status={scheduleStatus} />
        <Text variant="rowTitle">{title}</Text>
        <MetadataLine
          variant="metadataStrong"
          color="primary-text"
          parts={listScheduleParts(item, today)}
        />
        <MetadataLine parts={[item.kind !== 'weekend' && item.event.place, formatTown(item)]} />
      </View>
      {listWarnings(item).map((warning) => (
        <Notice key={warning.message} {...warning} />
      ))}
      {item.kind === 'sourceUpdate' && <SourceChanges item={item} numberOfLines={4} />}
    </View>
  )
}
