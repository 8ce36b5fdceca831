import { clsx } from 'clsx'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { Icon } from '@/components/Icon'
import { SCHEDULE_STATUS_LABELS, ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { Text } from '@/components/Text'
import { formatCompactDateRange } from '@/domain/dateFormats'
import { joinParts } from '@/domain/textFormats'
import { useIsLargeText } from '@/services/accessibility'

export const WeekendLink = memo(function WeekendLink({
  weekend,
}: {
  weekend: PublicWeekend
}): ReactNode {
  const isLargeText = useIsLargeText()
  const captionParts = ['Big weekend', formatCompactDateRange(weekend.startDate, weekend.endDate)]
  const statusLabel = SCHEDULE_STATUS_LABELS[weekend.scheduleStatus]
  return (
    <Pressable
      role="link"
      aria-label={joinParts([statusLabel, weekend.title, ...captionParts], ', ')}
      onPress={() => router.navigate(`/weekends/${weekend.id}`)}
      className="active:opacity-70"
    >
      <Card
        className={clsx('flex-row items-center gap-3', isLargeText ? 'p-4' : 'py-1.5 pl-1.5 pr-4')}
      >
        {!isLargeText && (
          <View className="size-[52px] overflow-hidden rounded-field bg-muted">
            <Cover source={weekend} />
          </View>
        )}
        <View className="flex-1 py-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="tag" color="primary-text" className="shrink">
              {joinParts(captionParts)}
            </Text>
            <ScheduleStatusTag status={weekend.scheduleStatus} />
          </View>
          <Text variant="rowTitle">{weekend.title}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Card>
    </Pressable>
  )
})
