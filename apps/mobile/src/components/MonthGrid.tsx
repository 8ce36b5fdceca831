import { clsx } from 'clsx'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { formatDate } from '@/domain/dateFormats'
import {
  getMonth,
  getMonthBounds,
  getWeekdayIndex,
  type IsoDate,
  listDates,
  shiftMonth,
} from '@/domain/dates'

import { DayNumber } from './DayNumber'
import { IconButton } from './IconButton'
import { Text } from './Text'

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']
const COLUMN_CLASSES = 'w-[14.28%] items-center'

interface MonthGridProps {
  selectedDate: IsoDate
  onSelect: (date: IsoDate) => void
  /** The inclusive range of selectable dates. */
  bounds?: { from: IsoDate; to: IsoDate }
  hasDot?: (date: IsoDate) => boolean
}

export function MonthGrid({ selectedDate, onSelect, bounds, hasDot }: MonthGridProps): ReactNode {
  const [month, setMonth] = useState(getMonth(selectedDate))
  const { from, to } = getMonthBounds(month)
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="section" className="flex-1 pl-1">
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous month"
          isDisabled={bounds && from <= bounds.from}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next month"
          isDisabled={bounds && to >= bounds.to}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_NAMES.map((name) => (
          <View key={name} className={COLUMN_CLASSES}>
            <Text variant="columnLabel" color="muted-foreground">
              {name}
            </Text>
          </View>
        ))}
      </View>
      {/* The height is fixed, so that the month buttons do not move between months. */}
      <View className="h-[336px] flex-row flex-wrap content-around">
        {WEEKDAY_NAMES.slice(0, getWeekdayIndex(from)).map((name) => (
          <View key={name} className={COLUMN_CLASSES} />
        ))}
        {listDates(from, to).map((date) => {
          const isDisabled = bounds && (date < bounds.from || date > bounds.to)
          return (
            <Pressable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'full')}
              aria-checked={date === selectedDate}
              disabled={isDisabled}
              onPress={() => onSelect(date)}
              className={clsx(
                COLUMN_CLASSES,
                'min-h-12 active:opacity-60',
                isDisabled && 'opacity-30',
              )}
            >
              <DayNumber
                date={date}
                isSelected={date === selectedDate}
                hasDot={!isDisabled && Boolean(hasDot?.(date))}
              />
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
