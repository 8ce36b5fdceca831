import type { ComponentProps, ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { QueryFallback, type RetryableQuery } from '@/components/QueryFallback'

const OFFLINE_TEXT = {
  title: 'Connect to continue',
  message: 'The editor’s tools need a connection, so that you always see the latest.',
}

interface EditorFallbackProps {
  query: RetryableQuery & { data: unknown }
  /** True once the server has answered that there is nothing. Defaults to `query` having data. */
  isEmpty?: boolean
  emptyState: ComponentProps<typeof EmptyState>
  skeleton: ReactNode
}

/** The loading, offline, error and empty states of an editor screen that has nothing to show. */
export function EditorFallback({
  query,
  isEmpty = query.data !== undefined,
  emptyState,
  skeleton,
}: EditorFallbackProps): ReactNode {
  if (isEmpty) return <EmptyState {...emptyState} />
  return <QueryFallback query={query} skeleton={skeleton} offlineText={OFFLINE_TEXT} />
}
