import type { Href } from 'expo-router'

import { useSplitSelection } from '@/components/screens/SplitView'

import type { ReviewItem } from '../reviewItem'
import type { FilteredQueue } from './useFilteredQueue'

interface ItemSelection {
  id: string
  /** The index of the item among those of `sourceName`. */
  index: number
  sourceName: string | null
}

const getItemHref = ({ id }: ItemSelection): Href => `/editor/review/${id}`

/**
 * The item in the detail pane, which is undefined in a narrow window. Once the opened item has left
 * the queue, the one that followed it is shown.
 */
export function useDetailItem({
  items,
  sourceName,
}: FilteredQueue): [detailItem: ReviewItem | undefined, openItem: (item: ReviewItem) => void] {
  function toSelection(item: ReviewItem): ItemSelection {
    return { id: item.id, index: items.indexOf(item), sourceName }
  }

  const [selection, select] = useSplitSelection(items[0] && toSelection(items[0]), getItemHref)
  const openItem = (item: ReviewItem): void => select(toSelection(item))
  if (!selection) return [undefined, openItem]

  const nextIndex = selection.sourceName === sourceName ? selection.index : 0
  return [items.find(({ id }) => id === selection.id) ?? items[nextIndex] ?? items.at(-1), openItem]
}
