import type { ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { EventRowsSkeleton } from '@/features/events/EventRowsSkeleton'

import type { SearchQuery } from './matching/querySearchIndex'
import { useMissingContent } from './useMissingContent'

interface NoResultsProps {
  query: SearchQuery
  isIndexing: boolean
  onChangeQuery: (query: SearchQuery) => void
}

/** Explains an empty list: the content is loading, is not on the device, or has no match. */
export function NoResults({ query, isIndexing, onChangeQuery }: NoResultsProps): ReactNode {
  const { isLoading, failedQuery, isCalendarMissing } = useMissingContent()
  if (failedQuery && isCalendarMissing) return <QueryFallback query={failedQuery} skeleton={null} />
  if (isLoading || isIndexing) return <EventRowsSkeleton />

  if (query.filters.length > 0) {
    return (
      <EmptyState
        illustrationKey="harbor"
        title="Nothing listed yet"
        message="There may be more on another day, or at another price."
        action={{ label: 'Clear filters', onPress: () => onChangeQuery({ ...query, filters: [] }) }}
      />
    )
  }
  return (
    <EmptyState
      illustrationKey="fishing"
      title="No matches"
      message="Check the spelling, or try a town, a place or a kind of event."
      action={{ label: 'Start over', onPress: () => onChangeQuery({ ...query, text: '' }) }}
    />
  )
}
