import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/Chip'
import { toggleItem } from '@/domain/toggleItem'

import type { SearchFilter } from './matching/searchFilters'

export const FILTER_LABELS: Record<SearchFilter, string> = {
  tonight: 'Tonight',
  thisWeekend: 'This weekend',
  free: 'Free',
}

/** Selecting a filter clears the one that it `replaces`. */
const CHIPS: { filter: SearchFilter; replaces?: SearchFilter }[] = [
  { filter: 'tonight', replaces: 'thisWeekend' },
  { filter: 'thisWeekend', replaces: 'tonight' },
  { filter: 'free' },
]

interface FilterChipsProps {
  filters: SearchFilter[]
  onChange: (filters: SearchFilter[]) => void
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  return (
    <View role="group" aria-label="Filters" className="flex-row flex-wrap gap-2">
      {CHIPS.map(({ filter, replaces }) => (
        <Chip
          key={filter}
          role="checkbox"
          label={FILTER_LABELS[filter]}
          isSelected={filters.includes(filter)}
          onPress={() =>
            onChange(toggleItem(filters, filter).filter((other) => other !== replaces))
          }
        />
      ))}
    </View>
  )
}
