import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { configQuery } from '@/features/config/queries'
import { useCalendar } from '@/features/events/CalendarProvider'
import { guidesQuery } from '@/features/guides/queries'
import { weekendsQuery } from '@/features/weekends/queries'

import { buildSearchIndex, indexEvent, type SearchIndex } from './matching/searchIndex'

/** Half a frame. */
const BATCH_DURATION_MS = 8

/**
 * Indexes the cached content in short batches, so that the screen stays responsive. Returns
 * undefined until the first index is ready, and the previous index while the next one is built.
 */
export function useSearchIndex(): SearchIndex | undefined {
  const calendar = useCalendar()
  const weekends = useQuery(weekendsQuery).data
  const guides = useQuery(guidesQuery).data
  const townAliases = useQuery(configQuery).data?.townAliases
  const [index, setIndex] = useState<SearchIndex>()

  useEffect(() => {
    const pendingEvents = calendar.flatMap(({ events }) => events)
    let timeoutId = setTimeout(indexNextBatch)

    function indexNextBatch(): void {
      if (pendingEvents.length === 0) {
        setIndex(buildSearchIndex({ calendar, weekends, guides, townAliases }))
        return
      }
      const deadline = performance.now() + BATCH_DURATION_MS
      for (let event = pendingEvents.pop(); event; event = pendingEvents.pop()) {
        indexEvent(event)
        if (performance.now() >= deadline) break
      }
      timeoutId = setTimeout(indexNextBatch)
    }

    return () => clearTimeout(timeoutId)
  }, [calendar, weekends, guides, townAliases])

  return index
}
