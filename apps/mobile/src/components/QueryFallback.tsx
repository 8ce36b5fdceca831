import type { ReactNode } from 'react'

import { isConnectionError } from '@/api/errors'

import { EmptyState } from './EmptyState'

const CONTENT_OFFLINE_TEXT = {
  title: 'Connect to load events',
  message: 'After one visit online, the whole calendar stays on your phone.',
}

export interface RetryableQuery {
  error: Error | null
  refetch: () => Promise<unknown>
}

interface QueryFallbackProps {
  query: RetryableQuery
  skeleton: ReactNode
  offlineText?: { title: string; message: string }
}

/** The loading, offline and error states of a query that has no data. */
export function QueryFallback({
  query,
  skeleton,
  offlineText = CONTENT_OFFLINE_TEXT,
}: QueryFallbackProps): ReactNode {
  if (!query.error) return skeleton

  const action = { label: 'Retry', onPress: () => void query.refetch() }
  if (isConnectionError(query.error)) {
    return <EmptyState illustrationKey="ferry" {...offlineText} action={action} />
  }
  return (
    <EmptyState
      illustrationKey="harbor"
      title="That didn’t load"
      message="The problem is on our side, so please try again in a few minutes."
      action={action}
    />
  )
}
