import type { UseQueryResult } from '@tanstack/react-query'
import { type Href, router } from 'expo-router'
import type { ReactNode } from 'react'

import { EmptyState } from '../EmptyState'
import { QueryFallback, type RetryableQuery } from '../QueryFallback'
import { ScrollScreen } from './ScrollScreen'
import { useIsDetailPane } from './SplitView'

interface MissingRecordScreenProps {
  recordName: 'event' | 'weekend' | 'guide'
  parentHref: Href
  /** The query whose result lacks the record. */
  query: RetryableQuery & Pick<UseQueryResult, 'isSuccess' | 'isFetching'>
  skeleton: ReactNode
}

/** Replaces a detail screen while its record is loading, cannot be loaded, or does not exist. */
export function MissingRecordScreen({
  recordName,
  parentHref,
  query,
  skeleton,
}: MissingRecordScreenProps): ReactNode {
  const isDetailPane = useIsDetailPane()
  const browseAction = {
    label: `Browse ${recordName}s`,
    onPress: () => router.dismissTo(parentHref),
  }
  return (
    <ScrollScreen title="" heading={false} parentHref={parentHref}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState
          illustrationKey="fishing"
          title={`This ${recordName} isn’t listed`}
          message="It may have been taken down, or the link may be out of date."
          action={isDetailPane ? undefined : browseAction}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollScreen>
  )
}
