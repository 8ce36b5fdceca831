import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { EditorImportSource } from '@/api/generated/types.gen'
import { reviewQueueQuery } from '@/features/review/queries'
import { countItemsBySource } from '@/features/review/queue/queueFilters'

/** The number of review items by source name. It is reloaded whenever a refresh finishes. */
export function useReviewCounts(sources: EditorImportSource[]): Map<string, number> {
  const { data: reviewItems = [], refetch } = useQuery(reviewQueueQuery)
  const refreshTimestamps = sources.map((source) => source.lastRefreshedAt).join()

  useEffect(() => {
    if (refreshTimestamps) void refetch()
  }, [refreshTimestamps, refetch])

  return countItemsBySource(reviewItems)
}
