import { FlashList, type FlashListRef } from '@shopify/flash-list'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MapPin from 'lucide-react-native/icons/map-pin'
import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { Notice } from '@/components/Notice'
import { useFloatingBarOffset } from '@/components/screens/layout'
import { usePullToRefresh } from '@/components/usePullToRefresh'
import { TOWN_NAMES } from '@/domain/towns'

import { FilterChips } from './FilterChips'
import type { SearchQuery, SearchResponse } from './matching/querySearchIndex'
import { NoResults } from './NoResults'
import { ResultCell } from './ResultCell'
import { buildResultItems, getResultItemKey, type ResultItem, type ResultKind } from './resultItems'
import type { SearchSelection } from './searchSelection'
import { useMissingContent } from './useMissingContent'

interface ResultListProps {
  query: SearchQuery
  /** Undefined until the index is ready. */
  response: SearchResponse | undefined
  selectedId: string | undefined
  onSelect: (selection: SearchSelection) => void
  onChangeQuery: (query: SearchQuery) => void
}

export const ResultList = memo(function ResultList({
  query,
  response,
  selectedId,
  onSelect,
  onChangeQuery,
}: ResultListProps): ReactNode {
  const { failedQuery, isCalendarMissing } = useMissingContent()
  const [items, expandSection] = useResultItems(query, response)
  const listRef = useRef<FlashListRef<ResultItem>>(null)
  const refreshControl = usePullToRefresh()
  const paddingBottom = useFloatingBarOffset()
  const locality = response?.locality

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  return (
    <FlashList
      tabIndex={0}
      ref={listRef}
      data={items}
      keyExtractor={getResultItemKey}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => (
        <ResultCell
          item={item}
          isFirst={items[index - 1]?.kind !== item.kind}
          isLast={items[index + 1]?.kind !== item.kind}
          isSelected={'record' in item && item.record.id === selectedId}
          onSelect={onSelect}
          onExpand={expandSection}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-2 pt-1">
          <FilterChips
            filters={query.filters}
            onChange={(filters) => onChangeQuery({ ...query, filters })}
          />
          {locality?.isAlias && items.length > 0 && (
            <Notice
              icon={MapPin}
              message={`${locality.name} and all of ${TOWN_NAMES[locality.town]}`}
            />
          )}
          {failedQuery && !isCalendarMissing && (
            <Notice
              icon={CloudOff}
              message="Some listings aren’t on your phone yet, so there may be more."
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="px-4 pt-2.5">
          <NoResults query={query} isIndexing={!response} onChangeQuery={onChangeQuery} />
        </View>
      }
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={refreshControl}
    />
  )
})

/** A section stays expanded until `query` changes. */
function useResultItems(
  query: SearchQuery,
  response: SearchResponse | undefined,
): [items: ResultItem[], expandSection: (kind: ResultKind) => void] {
  const [expandedKinds, setExpandedKinds] = useState<ResultKind[]>([])
  const [previousQuery, setPreviousQuery] = useState(query)
  if (query !== previousQuery) {
    setPreviousQuery(query)
    if (expandedKinds.length > 0) setExpandedKinds([])
  }
  return [
    useMemo(
      () => buildResultItems(response?.sections ?? [], expandedKinds),
      [response, expandedKinds],
    ),
    useCallback((kind) => setExpandedKinds((kinds) => [...kinds, kind]), []),
  ]
}
