import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ImportedItem, SkippedItem } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { TOWN_NAMES } from '@/domain/towns'
import { EVENT_CATEGORY_ICONS } from '@/features/events/eventCategories'
import { EVENT_DETAIL_LABELS, formatPeriod } from '@/features/review/eventDetails'

export function ImportedItemCard({ item }: { item: ImportedItem }): ReactNode {
  const hasTags = item.isLocationUnmatched || item.changedDetails.length > 0
  return (
    <Card accessible className="px-4 py-3.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={EVENT_CATEGORY_ICONS[item.category]} size={15} color="primary-text" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="metadataStrong" color="primary-text" className="shrink">
            {formatPeriod(item)}
          </Text>
          <ScheduleStatusTag status={item.scheduleStatus} />
        </View>
      </View>
      <Text variant="rowTitle">{item.title}</Text>
      <MetadataLine parts={[item.place, TOWN_NAMES[item.town]]} />
      {hasTags && (
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {item.changedDetails.map((detail) => (
            <Tag key={detail} label={`New ${EVENT_DETAIL_LABELS[detail].toLowerCase()}`} />
          ))}
          {item.isLocationUnmatched && (
            <Tag variant="neutral" icon={MapPinOff} label="Check the town" />
          )}
        </View>
      )}
    </Card>
  )
}

export function SkippedItemCard({ item }: { item: SkippedItem }): ReactNode {
  return (
    <Card accessible className="px-4 py-3.5">
      {item.rowNumber !== null && (
        <Text variant="metadataStrong" color="primary-text">
          {`Row ${item.rowNumber}`}
        </Text>
      )}
      <Text variant="rowTitle">{item.title ?? 'No title'}</Text>
      <Text variant="note" color="body-foreground">
        {item.reason}
      </Text>
    </Card>
  )
}
