import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import type { Option } from '@/components/Option'
import { OptionSheet } from '@/components/OptionSheet'
import { useListPaneWidth } from '@/components/screens/layout'
import { formatNumber } from '@/domain/textFormats'
import { useAccessibilityState } from '@/services/accessibility'

import type { SortOrder } from './queueFilters'
import type { FilteredQueue } from './useFilteredQueue'

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'oldest', label: 'Oldest' },
  { value: 'soonest', label: 'Soonest' },
]
/** The list width at which the full labels fit in one row, at the default text size. */
const MIN_FULL_LABELS_WIDTH = 375

export function QueueControls({ queue }: { queue: FilteredQueue }): ReactNode {
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false)
  const { fontScale } = useAccessibilityState()
  const hasFullLabels = useListPaneWidth() >= MIN_FULL_LABELS_WIDTH * fontScale
  const sourceOptions = [...queue.itemCountsBySource].map(([sourceName, itemCount]) => ({
    value: sourceName,
    label: `${sourceName} (${formatNumber(itemCount)})`,
  }))

  return (
    <View className="flex-row flex-wrap gap-2">
      <View role="radiogroup" aria-label="Order" className="max-w-full flex-row flex-wrap gap-2">
        {SORT_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={hasFullLabels ? `${label} first` : label}
            isSelected={value === queue.sortOrder}
            onPress={() => queue.setSortOrder(value)}
          />
        ))}
      </View>
      {sourceOptions.length > 1 && (
        <Button
          label={queue.sourceName ?? 'Source'}
          accessibilityLabel={`Source, ${queue.sourceName ?? 'all'}`}
          variant={queue.sourceName ? 'subtle' : 'raised'}
          size="small"
          trailingIcon={ChevronDown}
          onPress={() => setIsSourceSheetOpen(true)}
          className="max-w-full"
        />
      )}
      {isSourceSheetOpen && (
        <OptionSheet
          title="Source"
          options={[{ value: null, label: 'All sources' }, ...sourceOptions]}
          value={queue.sourceName}
          onChange={queue.setSourceName}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </View>
  )
}
