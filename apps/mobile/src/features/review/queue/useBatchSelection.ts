import { selectionAsync } from 'expo-haptics'
import { useState } from 'react'

import { hasProjectedDates, type ReviewItem } from '../reviewItem'

/** The API's limit on `items` in one batch decision. */
const MAX_BATCH_SIZE = 10_000

export interface BatchSelection {
  selectedItems: ReviewItem[]
  /** The number of items that were deselected because their `updatedAt` changed. */
  staleItemCount: number
  isAllSelected: boolean
  isSelected: (item: ReviewItem) => boolean
  toggleItem: (item: ReviewItem) => void
  /** Skips weekends with projected dates, which must be checked one by one. */
  selectAll: () => void
  clearSelection: () => void
}

/**
 * Selects versions of `items`, not ids. An item that a refetch changes leaves the selection, so a
 * batch never carries an `updatedAt` other than the one that the editor selected.
 */
export function useBatchSelection(items: ReviewItem[]): BatchSelection {
  const [versionsById, setVersionsById] = useState(new Map<string, string>())
  const isSelected = (item: ReviewItem): boolean => versionsById.get(item.id) === item.updatedAt
  const selectedItems = items.filter(isSelected)
  const eligibleItems = items.filter((item) => !hasProjectedDates(item)).slice(0, MAX_BATCH_SIZE)

  function setSelectedItems(nextItems: ReviewItem[]): void {
    setVersionsById(new Map(nextItems.map(({ id, updatedAt }) => [id, updatedAt])))
  }

  function toggleItem(item: ReviewItem): void {
    void selectionAsync()
    const otherItems = selectedItems.filter(({ id }) => id !== item.id)
    setSelectedItems(isSelected(item) ? otherItems : [...otherItems, item])
  }

  return {
    selectedItems,
    staleItemCount: items.filter((item) => versionsById.has(item.id) && !isSelected(item)).length,
    isAllSelected: selectedItems.length > 0 && eligibleItems.every(isSelected),
    isSelected,
    toggleItem,
    selectAll: () => setSelectedItems([...selectedItems, ...eligibleItems]),
    clearSelection: () => setSelectedItems([]),
  }
}
