import { type ReactNode, useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { SearchInput } from '@/components/form/SearchInput'
import { BackButton } from '@/components/screens/BackButton'
import { useSplitSelection } from '@/components/screens/SplitView'
import { TabScreen } from '@/components/screens/TabScreen'
import { formatCount, joinParts } from '@/domain/textFormats'
import { useScreenView, useTrackUsage } from '@/features/analytics/usageTracking'
import { useAnnouncement } from '@/services/accessibility'
import { useNow, useToday } from '@/services/ClockProvider'
import { useDebouncedValue } from '@/services/useDebouncedValue'

import { FILTER_LABELS } from './FilterChips'
import {
  querySearchIndex,
  type SearchQuery,
  type SearchResponse,
} from './matching/querySearchIndex'
import { ResultList } from './ResultList'
import { getSelectionHref, type SearchSelection } from './searchSelection'
import { SearchSuggestions } from './SearchSuggestions'
import { SelectionDetail } from './SelectionDetail'
import { useSearchIndex } from './useSearchIndex'

/** The announcement and the detail pane wait for a pause in typing. The list does not. */
const TYPING_DEBOUNCE_MS = 400

export function SearchScreen(): ReactNode {
  const [typedQuery, setQuery] = useState<SearchQuery>({ text: '', filters: [] })
  const query = useDeferredValue(typedQuery)
  const response = useSearchResponse(query)

  const firstResult = useDebouncedValue(response?.sections[0]?.results[0], TYPING_DEBOUNCE_MS)
  const debouncedCriteria = useDebouncedValue(formatCriteria(query), TYPING_DEBOUNCE_MS)
  const [selection, select] = useSplitSelection<SearchSelection>(
    firstResult && { kind: firstResult.kind, id: firstResult.record.id },
    getSelectionHref,
    debouncedCriteria,
  )
  const openResult = useCallback(
    (nextSelection: SearchSelection) => {
      Keyboard.dismiss()
      select(nextSelection)
    },
    [select],
  )

  const trackUsage = useTrackUsage('search')
  useEffect(() => {
    if (query.filters.length > 0) trackUsage('filterUsed')
  }, [query.filters, trackUsage])
  useScreenView('search')
  useAnnouncement(
    useDebouncedValue(response && formatAnnouncement(query, response), TYPING_DEBOUNCE_MS),
  )

  return (
    <TabScreen
      detail={
        selection && <SelectionDetail key={selection.id} selection={selection} onSelect={select} />
      }
    >
      <View className="z-10 flex-row items-center gap-2 px-4 pb-2">
        <BackButton parentHref="/events" isForm={false} />
        <View className="flex-1">
          <SearchInput
            autoFocus
            placeholder="Search the island"
            value={typedQuery.text}
            onChangeText={(text) => setQuery({ ...typedQuery, text })}
          />
        </View>
      </View>
      {isQueryEmpty(query) ? (
        <SearchSuggestions
          onSelectFilter={(filter) => setQuery({ text: '', filters: [filter] })}
          onSelectText={(text) => setQuery({ text, filters: [] })}
        />
      ) : (
        <ResultList
          query={query}
          response={response}
          selectedId={selection?.id}
          onSelect={openResult}
          onChangeQuery={setQuery}
        />
      )}
    </TabScreen>
  )
}

/** Returns undefined for an empty query, and until the index is ready. */
function useSearchResponse(query: SearchQuery): SearchResponse | undefined {
  const index = useSearchIndex()
  const now = useNow()
  const today = useToday()
  return useMemo(
    () =>
      index && !isQueryEmpty(query) ? querySearchIndex(index, query, { now, today }) : undefined,
    [index, query, now, today],
  )
}

function isQueryEmpty({ text, filters }: SearchQuery): boolean {
  return text.trim() === '' && filters.length === 0
}

/** "jazz, Tonight" */
function formatCriteria({ text, filters }: SearchQuery): string {
  return joinParts([text.trim(), ...filters.map((filter) => FILTER_LABELS[filter])], ', ')
}

/** "3 results for jazz, Tonight" */
function formatAnnouncement(query: SearchQuery, { sections }: SearchResponse): string {
  const resultCount = sections.reduce((count, { results }) => count + results.length, 0)
  return `${formatCount(resultCount, 'result')} for ${formatCriteria(query)}`
}
