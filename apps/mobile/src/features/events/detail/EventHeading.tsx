import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicEvent } from '@/api/generated/types.gen'
import { ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { DetailTitle } from '@/components/screens/DetailTitle'
import { Tag } from '@/components/Tag'
import { useNow, useToday } from '@/services/ClockProvider'

import { EVENT_CATEGORY_ICONS } from '../eventCategories'
import { EVENT_CATEGORY_NAMES } from '../eventCategoryNames'
import { isEventPast } from '../eventProgress'

export function EventHeading({ event }: { event: PublicEvent }): ReactNode {
  const hasEnded = isEventPast(event, useNow(), useToday())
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
      <DetailTitle title={event.title} />
    </View>
  )
}
