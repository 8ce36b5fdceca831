import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { AnalyticsScreen, PublicWeekend } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { MetadataLine } from '@/components/MetadataLine'
import { SCHEDULE_STATUS_LABELS, ScheduleStatusTag } from '@/components/ScheduleStatusTag'
import { useIsCompactList } from '@/components/screens/layout'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatCompactDateRange } from '@/domain/dateFormats'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { SiteButton } from '@/features/links/WebsiteButtons'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { formatRelativeStart } from './countdown'
import { useHolidays } from './queries'
import { findOverlappingHoliday } from './weekendLists'

interface WeekendRowProps {
  weekend: PublicWeekend
  /** The screen under which a tap on Site is counted. */
  screen: AnalyticsScreen
  isSelected?: boolean
  onPress: () => void
}

/** A list row that draws its own card. */
export function WeekendRow({
  weekend,
  screen,
  isSelected = false,
  onPress,
}: WeekendRowProps): ReactNode {
  const today = useToday()
  const isLargeText = useIsLargeText()
  const isInline = !useIsCompactList() && !isLargeText
  const isLongWeekend = findOverlappingHoliday(weekend, useHolidays()) !== undefined

  const statusLabel = SCHEDULE_STATUS_LABELS[weekend.scheduleStatus]
  const dateText = formatCompactDateRange(weekend.startDate, weekend.endDate)
  const details = [
    weekend.town && TOWN_NAMES[weekend.town],
    !statusLabel && formatRelativeStart(weekend.startDate, today),
  ]
  const accessibilityLabel = joinParts(
    [statusLabel, weekend.title, dateText, isLongWeekend && 'Long weekend', ...details],
    ', ',
  )

  return (
    <Card isSelected={isSelected} className={clsx(isInline && 'flex-row')}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className={clsx(
          'gap-3 active:opacity-60',
          isLargeText ? 'p-4' : 'flex-row items-center p-2.5',
          isInline && 'flex-1',
        )}
      >
        <View
          className={clsx(
            'overflow-hidden rounded-2xl bg-muted',
            isLargeText ? 'h-32' : 'size-[72px]',
          )}
        >
          <Cover source={weekend} />
        </View>
        <View className="shrink">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text
              variant="metadataStrong"
              color={statusLabel ? 'muted-foreground' : 'primary-text'}
            >
              {dateText}
            </Text>
            <ScheduleStatusTag status={weekend.scheduleStatus} />
            {isLongWeekend && <Tag variant="neutral" label="Long weekend" />}
          </View>
          <Text variant="rowTitle" color={statusLabel ? 'muted-foreground' : 'foreground'}>
            {weekend.title}
          </Text>
          <MetadataLine parts={details} />
        </View>
      </Pressable>
      {weekend.url !== null && (
        <View className={isInline ? '-ml-1 justify-center pr-3.5' : 'px-2.5 pb-2.5'}>
          <SiteButton
            title={weekend.title}
            url={weekend.url}
            screen={screen}
            isRowSelected={isSelected}
          />
        </View>
      )}
    </Card>
  )
}
