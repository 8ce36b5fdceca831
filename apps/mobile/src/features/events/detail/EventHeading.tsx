import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicEvent } from '@/api/generated/types.gen'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { useNow, useToday } from '@/services/ClockProvider'

import { EVENT_CATEGORY_ICONS } from '../eventCategories'
import { EVENT_CATEGORY_NAMES } from '../eventCategoryNames'
import { hasEventEnded } from '../eventProgress'

export function EventHeading({ event }: { event: PublicEvent }): ReactNode {
  const now = useNow()
  const today = useToday()
  const hasEnded = event.endsAt === null ? event.lastDate < today : hasEventEnded(event, now)
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <Tag
          icon={EVENT_CATEGORY_ICONS[event.category]}
          label={EVENT_CATEGORY_NAMES[event.category]}
        />
        <ScheduleStatusTag status={event.scheduleStatus} />
        {hasEnded && event.scheduleStatus === 'scheduled' && (
          <Tag variant="neutral" label="Ended" />
        )}
      </View>
      <Text role="heading" variant="detailTitle">
        {event.title}
      </Text>
    </View>
  )
}
