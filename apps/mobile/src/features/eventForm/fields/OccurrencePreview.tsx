import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { formatCount } from '@/domain/textFormats'
import { toggleItem } from '@/domain/toggleItem'
import { useIsLargeText } from '@/services/accessibility'

const COLLAPSED_DATE_COUNT = 12

interface OccurrencePreviewProps {
  ruleText: string
  /** Every date of the rule, including the skipped ones. */
  dates: IsoDate[]
  skippedDates: IsoDate[]
  onSkippedDatesChange: (skippedDates: IsoDate[]) => void
}

export function OccurrencePreview({
  ruleText,
  dates,
  skippedDates,
  onSkippedDatesChange,
}: OccurrencePreviewProps): ReactNode {
  const isLargeText = useIsLargeText()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleDates = isExpanded ? dates : dates.slice(0, COLLAPSED_DATE_COUNT)
  const includedCount = dates.filter((date) => !skippedDates.includes(date)).length

  function toggleDate(date: IsoDate): void {
    void selectionAsync()
    onSkippedDatesChange(toggleItem(skippedDates, date))
  }

  return (
    <Card className="gap-2 p-3">
      <View className="px-1">
        <Text variant="rowTitle">{ruleText}</Text>
        <Text variant="metadata" color="muted-foreground">
          {formatCount(includedCount, 'date')}. Tap a date to skip it.
        </Text>
      </View>
      <View role="group" aria-label="Dates" className="flex-row flex-wrap">
        {visibleDates.map((date) => (
          <View key={date} className={clsx('p-1', isLargeText ? 'w-1/2' : 'w-1/4')}>
            <DateTile
              date={date}
              isSkipped={skippedDates.includes(date)}
              onPress={() => toggleDate(date)}
            />
          </View>
        ))}
      </View>
      {dates.length > COLLAPSED_DATE_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${dates.length - COLLAPSED_DATE_COUNT} more`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  )
}

interface DateTileProps {
  date: IsoDate
  isSkipped: boolean
  onPress: () => void
}

function DateTile({ date, isSkipped, onPress }: DateTileProps): ReactNode {
  const color = isSkipped ? 'muted-foreground' : 'primary-text'
  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date)}
      aria-checked={!isSkipped}
      onPress={onPress}
      className={clsx(
        'min-h-11 items-center justify-center rounded-2xl border py-1.5 active:opacity-70',
        isSkipped ? 'border-border bg-card' : 'border-primary-subtle bg-primary-subtle',
      )}
    >
      <Text variant="metadata" color={color}>
        {isSkipped ? 'Skipped' : formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="label" color={color} className={clsx(isSkipped && 'line-through')}>
        {formatDate(date, 'monthDay')}
      </Text>
    </Pressable>
  )
}
