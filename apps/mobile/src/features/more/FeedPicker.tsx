import type { LucideIcon } from 'lucide-react-native'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MapPin from 'lucide-react-native/icons/map-pin'
import { type ReactNode, useState } from 'react'

import { RowGroup } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import { NavigationRow } from '@/components/NavigationRow'
import type { Option } from '@/components/Option'
import { OptionSheet } from '@/components/OptionSheet'
import { TOWN_OPTIONS } from '@/domain/towns'
import { useTrackUsage } from '@/features/analytics/usageTracking'
import { EVENT_CATEGORY_OPTIONS } from '@/features/events/eventCategories'

import type { FeedSelection } from './calendarFeeds'

const CONTENT_OPTIONS: Option<FeedSelection['content']>[] = [
  { value: 'weekends', label: 'Big weekends' },
  { value: 'events', label: 'Events' },
]
const TOWN_FILTER_OPTIONS = [{ value: null, label: 'All towns' }, ...TOWN_OPTIONS]
const CATEGORY_FILTER_OPTIONS = [
  { value: null, label: 'All kinds', icon: LayoutGrid },
  ...EVENT_CATEGORY_OPTIONS,
]

interface FeedPickerProps {
  selection: FeedSelection
  onChange: (selection: FeedSelection) => void
}

export function FeedPicker({ selection, onChange }: FeedPickerProps): ReactNode {
  const trackUsage = useTrackUsage('subscribe')

  function updateSelection(changes: Partial<FeedSelection>): void {
    trackUsage('filterUsed')
    onChange({ ...selection, ...changes })
  }

  return (
    <>
      <ChipRow
        accessibilityLabel="Calendar"
        options={CONTENT_OPTIONS}
        value={selection.content}
        onChange={(content) => updateSelection({ content })}
      />
      {selection.content === 'events' && (
        <RowGroup>
          <FilterRow
            icon={MapPin}
            label="Town"
            options={TOWN_FILTER_OPTIONS}
            value={selection.town}
            onChange={(town) => updateSelection({ town })}
          />
          <FilterRow
            icon={LayoutGrid}
            label="Kind"
            options={CATEGORY_FILTER_OPTIONS}
            value={selection.category}
            onChange={(category) => updateSelection({ category })}
          />
        </RowGroup>
      )}
    </>
  )
}

interface FilterRowProps<Value> {
  icon: LucideIcon
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

function FilterRow<Value>({ icon, label, ...sheetProps }: FilterRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <NavigationRow
        icon={icon}
        label={label}
        valueText={sheetProps.options.find(({ value }) => value === sheetProps.value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet title={label} {...sheetProps} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}
