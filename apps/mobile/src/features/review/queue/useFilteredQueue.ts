import { useMemo, useState } from 'react'

import type { ReviewItem } from '../reviewItem'
import { countItemsBySource, getSourceName, sortItems, type SortOrder } from './queueFilters'

export interface FilteredQueue {
  items: ReviewItem[]
  itemCountsBySource: Map<string, number>
  sortOrder: SortOrder
  /** null means all sources, which also applies while the requested source has no items. */
  sourceName: string | null
  setSortOrder: (sortOrder: SortOrder) => void
  setSourceName: (sourceName: string | null) => void
}

export function useFilteredQueue(
  allItems: ReviewItem[] | undefined,
  initialSourceName: string | null,
): FilteredQueue {
  const [sortOrder, setSortOrder] = useState<SortOrder>('oldest')
  const [requestedSourceName, setSourceName] = useState(initialSourceName)

  return useMemo(() => {
    const sortedItems = sortItems(allItems ?? [], sortOrder)
    const matchingItems = sortedItems.filter((item) => getSourceName(item) === requestedSourceName)
    const isFiltered = matchingItems.length > 0
    return {
      items: isFiltered ? matchingItems : sortedItems,
      itemCountsBySource: countItemsBySource(sortedItems),
      sortOrder,
      sourceName: isFiltered ? requestedSourceName : null,
      setSortOrder,
      setSourceName,
    }
  }, [allItems, sortOrder, requestedSourceName])
}
