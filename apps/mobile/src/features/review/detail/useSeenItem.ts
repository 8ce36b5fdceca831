import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'

import { reviewQueueQuery } from '../queries'
import type { ReviewItem } from '../reviewItem'

interface SeenItem {
  item: ReviewItem
  /** True while a newer version than `item` exists. */
  isStale: boolean
  showLatestVersion: () => void
}

/** Holds the version that the editor is reading, so that no field changes unseen before a decision. */
export function useSeenItem(item: ReviewItem): SeenItem {
  const isFocused = useIsFocused()
  // `item` can be one render behind isFetching, so latestItem comes from the same query result.
  const { data: items, isFetching } = useQuery({ ...reviewQueueQuery, enabled: false })
  const latestItem = items?.find(({ id }) => id === item.id) ?? item
  const [pinnedItem, setPinnedItem] = useState<ReviewItem | null>(null)

  // Unpinned from blur until the next refetch has ended, so the editor's own edit appears at once.
  if (pinnedItem && !isFocused) setPinnedItem(null)
  if (!pinnedItem && isFocused && !isFetching) setPinnedItem(latestItem)

  const isStale = pinnedItem !== null && pinnedItem.updatedAt !== latestItem.updatedAt
  return {
    item: isStale ? pinnedItem : latestItem,
    isStale,
    showLatestVersion: () => setPinnedItem(latestItem),
  }
}
