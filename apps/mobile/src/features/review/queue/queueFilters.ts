import type { EventSource } from '@/api/generated/types.gen'

import { getStart, type ReviewItem } from '../reviewItem'

export type SortOrder = 'oldest' | 'soonest'

const DEFAULT_SOURCE_NAMES: Record<EventSource, string> = {
  submission: 'Submissions',
  editor: 'Drafts',
  import: 'Other imports',
}

/** `items` must be in the API's order, which is oldest first after any cancellations. */
export function sortItems(items: ReviewItem[], sortOrder: SortOrder): ReviewItem[] {
  if (sortOrder === 'oldest') return items
  return [...items].sort((a, b) => getSortKey(a) - getSortKey(b))
}

function getSortKey(item: ReviewItem): number {
  const { date, time } = getStart(item)
  return Date.parse(`${date}T${time}Z`)
}

export function getSourceName(item: ReviewItem): string {
  return item.sourceName ?? DEFAULT_SOURCE_NAMES[item.source]
}

export function countItemsBySource(items: ReviewItem[]): Map<string, number> {
  const itemCounts = new Map<string, number>()
  for (const sourceName of items.map(getSourceName)) {
    itemCounts.set(sourceName, (itemCounts.get(sourceName) ?? 0) + 1)
  }
  return itemCounts
}
