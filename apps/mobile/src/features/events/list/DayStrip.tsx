import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { FlatList, Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { DayNumber } from '@/components/DayNumber'
import { useIsCompactList, useListPaneWidth } from '@/components/screens/layout'
import { Text } from '@/components/Text'
import { formatDate, formatMonthRange } from '@/domain/dateFormats'
import { clampDate, countDaysBetween, type IsoDate, listDates, shiftDate } from '@/domain/dates'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { computeDayStripLayout } from './dayStripLayout'

interface DayStripProps {
  selectedDate: IsoDate
  lastDate: IsoDate
  hasDot: (date: IsoDate) => boolean
  onSelect: (date: IsoDate) => void
}

/** The days from today through `lastDate`, in pages of up to a week. */
export function DayStrip({ selectedDate, lastDate, hasDot, onSelect }: DayStripProps): ReactNode {
  const today = useToday()
  const isLargeText = useIsLargeText()
  const isCompactList = useIsCompactList()
  const { daysPerPage, columnWidth } = computeDayStripLayout(useListPaneWidth())
  const pageWidth = daysPerPage * columnWidth
  const getPageIndex = (date: IsoDate): number =>
    Math.floor(countDaysBetween(today, date) / daysPerPage)
  const selectedPageIndex = getPageIndex(selectedDate)
  const pageIndices = Array.from({ length: getPageIndex(lastDate) + 1 }, (_, index) => index)
  const [initialPageIndex] = useState(selectedPageIndex)
  const [visiblePageIndex, setVisiblePageIndex] = useState(initialPageIndex)
  const listRef = useRef<FlatList<number>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: selectedPageIndex * pageWidth, animated: false })
  }, [selectedDate, selectedPageIndex, pageWidth])

  function getPageBounds(pageIndex: number): [IsoDate, IsoDate] {
    const firstDate = clampDate(shiftDate(today, pageIndex * daysPerPage), today, lastDate)
    return [firstDate, clampDate(shiftDate(firstDate, daysPerPage - 1), today, lastDate)]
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
        style={{ width: columnWidth }}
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
            label={isLargeText || isCompactList ? 'Today' : 'Back to today'}
            accessibilityLabel="Back to today"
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
