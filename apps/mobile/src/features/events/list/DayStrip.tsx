import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { FlatList, Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { DayNumber } from '@/components/MonthGrid'
import { useListPaneWidth } from '@/components/screens/layout'
import { Text } from '@/components/Text'
import { formatDate, formatMonthRange } from '@/domain/dateFormats'
import { clampDate, countDaysBetween, type IsoDate, listDates, shiftDate } from '@/domain/dates'
import { useToday } from '@/services/ClockProvider'

const DAYS_PER_PAGE = 7
const MIN_PAGE_WIDTH = DAYS_PER_PAGE * 44
/** Aligns the circle of the first column with the screen margin. */
const HORIZONTAL_MARGIN = 10

interface DayStripProps {
  selectedDate: IsoDate
  lastDate: IsoDate
  hasDot: (date: IsoDate) => boolean
  onSelect: (date: IsoDate) => void
}

/** The days from today through `lastDate`, in pages of seven. */
export function DayStrip({ selectedDate, lastDate, hasDot, onSelect }: DayStripProps): ReactNode {
  const today = useToday()
  const pageWidth = Math.max(useListPaneWidth() - 2 * HORIZONTAL_MARGIN, MIN_PAGE_WIDTH)
  const pageIndices = Array.from({ length: getPageIndex(lastDate, today) + 1 }, (_, index) => index)
  const [initialPageIndex] = useState(getPageIndex(selectedDate, today))
  const [visiblePageIndex, setVisiblePageIndex] = useState(initialPageIndex)
  const listRef = useRef<FlatList<number>>(null)

  useEffect(() => {
    const offset = getPageIndex(selectedDate, today) * pageWidth
    listRef.current?.scrollToOffset({ offset, animated: false })
  }, [selectedDate, today, pageWidth])

  function getPageBounds(pageIndex: number): [IsoDate, IsoDate] {
    const firstDate = clampDate(shiftDate(today, pageIndex * DAYS_PER_PAGE), today, lastDate)
    return [firstDate, clampDate(shiftDate(firstDate, DAYS_PER_PAGE - 1), today, lastDate)]
  }

  function selectDate(date: IsoDate): void {
    void selectionAsync()
    onSelect(date)
  }

  function renderDay(date: IsoDate): ReactNode {
    return (
      <Pressable
        key={date}
        role="radio"
        aria-label={formatDate(date, 'full')}
        accessibilityHint={hasDot(date) ? 'Has events' : undefined}
        aria-checked={date === selectedDate}
        onPress={() => selectDate(date)}
        className="items-center gap-1 active:opacity-60"
        style={{ width: pageWidth / DAYS_PER_PAGE }}
      >
        <Text variant="columnLabel" color={date === today ? 'primary-text' : 'muted-foreground'}>
          {date === today ? 'Today' : formatDate(date, 'shortWeekday')}
        </Text>
        <DayNumber date={date} isSelected={date === selectedDate} hasDot={hasDot(date)} />
      </Pressable>
    )
  }

  return (
    <View className="gap-2 pt-1">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <Text variant="label">{formatMonthRange(...getPageBounds(visiblePageIndex))}</Text>
        {selectedDate !== today && (
          <Button
            label="Back to today"
            variant="plain"
            size="small"
            onPress={() => selectDate(today)}
            className="-mx-3.5 -my-2"
          />
        )}
      </View>
      <View role="radiogroup" aria-label="Day" className="self-center" style={{ width: pageWidth }}>
        <FlatList
          ref={listRef}
          horizontal
          data={pageIndices}
          keyExtractor={String}
          renderItem={({ item: pageIndex }) => (
            <View className="flex-row" style={{ width: pageWidth }}>
              {listDates(...getPageBounds(pageIndex)).map(renderDay)}
            </View>
          )}
          getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
          initialScrollIndex={initialPageIndex}
          initialNumToRender={1}
          windowSize={3}
          snapToInterval={pageWidth}
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            setVisiblePageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
          }
        />
      </View>
    </View>
  )
}

function getPageIndex(date: IsoDate, today: IsoDate): number {
  return Math.floor(countDaysBetween(today, date) / DAYS_PER_PAGE)
}
