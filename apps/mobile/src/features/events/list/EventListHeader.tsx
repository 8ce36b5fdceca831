import { router } from 'expo-router'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Funnel from 'lucide-react-native/icons/funnel'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Search from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'

import type { EventCategory } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { ChipRow } from '@/components/ChipRow'
import { IconButton } from '@/components/IconButton'
import { MonthGrid } from '@/components/MonthGrid'
import { OptionSheet } from '@/components/OptionSheet'
import { useIsCompactList } from '@/components/screens/layout'
import { ScreenTitle } from '@/components/screens/ScreenTitle'
import { Sheet } from '@/components/Sheet'
import type { IsoDate } from '@/domain/dates'
import { TOWN_OPTIONS } from '@/domain/towns'
import { useIsLargeText } from '@/services/accessibility'

import { EVENT_CATEGORY_OPTIONS } from '../eventCategories'
import { EVENT_CATEGORY_NAMES } from '../eventCategoryNames'
import { DayStrip } from './DayStrip'
import type { ListControls } from './useListControls'

const ALL_CATEGORIES_OPTION = { value: null, label: 'All kinds', icon: LayoutGrid }
const CATEGORY_FILTER_OPTIONS = [ALL_CATEGORIES_OPTION, ...EVENT_CATEGORY_OPTIONS]
const TOWN_FILTER_OPTIONS = [{ value: null, label: 'All' }, ...TOWN_OPTIONS]

interface EventListHeaderProps {
  controls: ListControls
  hasEvents: (date: IsoDate) => boolean
}

export function EventListHeader({ controls, hasEvents }: EventListHeaderProps): ReactNode {
  const { filter, selectedDate, dateBounds, selectTown, selectCategory, selectDate } = controls
  const [openSheet, setOpenSheet] = useState<'category' | 'date' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function selectDateFromSheet(date: IsoDate): void {
    selectDate(date)
    closeSheet()
  }

  return (
    <>
      <ScreenTitle
        title="Events"
        actions={
          <>
            <CategoryButton category={filter.category} onPress={() => setOpenSheet('category')} />
            <IconButton
              icon={CalendarRange}
              accessibilityLabel="Jump to a date"
              onPress={() => setOpenSheet('date')}
            />
            <IconButton
              icon={Search}
              accessibilityLabel="Search"
              onPress={() => router.navigate('/search')}
            />
          </>
        }
      />
      <ChipRow
        accessibilityLabel="Town"
        options={TOWN_FILTER_OPTIONS}
        value={filter.town}
        onChange={selectTown}
      />
      <DayStrip
        selectedDate={selectedDate}
        lastDate={dateBounds.to}
        hasDot={hasEvents}
        onSelect={selectDate}
      />
      {openSheet === 'category' && (
        <OptionSheet
          title="Kind of event"
          options={CATEGORY_FILTER_OPTIONS}
          value={filter.category}
          onChange={selectCategory}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <Sheet title="Jump to a date" onClose={closeSheet}>
          <MonthGrid
            selectedDate={selectedDate}
            bounds={dateBounds}
            hasDot={hasEvents}
            onSelect={selectDateFromSheet}
          />
        </Sheet>
      )}
    </>
  )
}

interface CategoryButtonProps {
  category: EventCategory | null
  onPress: () => void
}

function CategoryButton({ category, onPress }: CategoryButtonProps): ReactNode {
  const isCompactList = useIsCompactList()
  const isLargeText = useIsLargeText()
  const label = category ? EVENT_CATEGORY_NAMES[category] : ALL_CATEGORIES_OPTION.label
  const buttonProps = { accessibilityLabel: `Kind of event, ${label}`, onPress }
  if (isCompactList || isLargeText) {
    return <IconButton {...buttonProps} icon={Funnel} isActive={category !== null} />
  }
  return (
    <Button
      {...buttonProps}
      label={label}
      variant={category ? 'primary' : 'raised'}
      size="medium"
      trailingIcon={ChevronDown}
      className="shrink"
    />
  )
}
