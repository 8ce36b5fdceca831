import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'

import { Button } from '@/components/Button'
import { useFloatingBarOffset, useIsCompactList } from '@/components/screens/layout'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDateRange } from '@/domain/dateFormats'
import { clampDate } from '@/domain/dates'
import { TOWN_OPTIONS } from '@/domain/towns'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { CoverRow } from './CoverRow'
import { FILTER_LABELS } from './FilterChips'
import { getWeekendBounds, type SearchFilter } from './matching/searchFilters'

interface SearchSuggestionsProps {
  onSelectFilter: (filter: SearchFilter) => void
  onSelectText: (text: string) => void
}

/** Replaces the results while the query is empty. */
export function SearchSuggestions({
  onSelectFilter,
  onSelectText,
}: SearchSuggestionsProps): ReactNode {
  const today = useToday()
  const paddingBottom = useFloatingBarOffset()
  const isCompactList = useIsCompactList()
  const isLargeText = useIsLargeText()
  const { friday, sunday } = getWeekendBounds(today)
  const weekendText = formatDateRange(clampDate(today, friday, sunday), sunday)
  const shortcuts = [
    { filter: 'tonight', illustrationKey: 'lanterns', description: 'What’s on this evening' },
    { filter: 'thisWeekend', illustrationKey: 'sailing', description: weekendText },
    { filter: 'free', illustrationKey: 'beach', description: 'No charge for anyone' },
  ] as const

  return (
    <ScrollView keyboardShouldPersistTaps="handled" onScrollBeginDrag={Keyboard.dismiss}>
      <View className="gap-3 px-4" style={{ paddingBottom }}>
        <SectionHeader title="Things to do" />
        {shortcuts.map(({ filter, illustrationKey, description }) => (
          <CoverRow
            key={filter}
            cover={{ illustrationKey }}
            title={FILTER_LABELS[filter]}
            details={[description]}
            onPress={() => {
              Keyboard.dismiss()
              onSelectFilter(filter)
            }}
          />
        ))}
        <SectionHeader title="Around the island" />
        <View className="flex-row flex-wrap gap-2">
          {TOWN_OPTIONS.map(({ label }) => (
            <Button
              key={label}
              label={label}
              icon={isCompactList ? undefined : MapPin}
              variant="raised"
              size="medium"
              onPress={() => {
                Keyboard.dismiss()
                onSelectText(label)
              }}
              className={isLargeText ? 'w-full' : 'w-2/5 grow'}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  )
}
