import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { EDITOR_OFFLINE_TEXT, QueryFallback } from '@/components/QueryFallback'
import { ScrollScreen } from '@/components/screens/ScrollScreen'

import { reviewQueueQuery } from './queries'
import { RejectSheet } from './RejectSheet'
import { ReviewCardsSkeleton } from './ReviewCard'
import { ReviewDetail } from './ReviewDetail'
import type { ReviewItem } from './reviewItem'

function returnToQueue(): void {
  router.dismissTo('/editor/review')
}

export function ReviewItemScreen(): ReactNode {
  const { id: itemId } = useLocalSearchParams<{ id: string }>()
  const query = useQuery(reviewQueueQuery)
  const [itemToReject, setItemToReject] = useState<ReviewItem | null>(null)
  const item = query.data?.find(({ id }) => id === itemId)
  if (!item) return <MissingItemScreen query={query} />

  return (
    <>
      <ReviewDetail item={item} onRequestNote={setItemToReject} onDecided={returnToQueue} />
      {itemToReject && (
        <RejectSheet
          item={itemToReject}
          onClose={() => setItemToReject(null)}
          onRejected={returnToQueue}
        />
      )}
    </>
  )
}

function MissingItemScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <ScrollScreen title="" heading={false} parentHref="/editor/review">
      {query.data ? (
        <EmptyState
          illustrationKey="fishing"
          title="No longer waiting"
          message="This has already been approved, rejected or deleted."
          action={{ label: 'Back to Review', onPress: returnToQueue }}
        />
      ) : (
        <QueryFallback
          query={query}
          offlineText={EDITOR_OFFLINE_TEXT}
          skeleton={<ReviewCardsSkeleton />}
        />
      )}
    </ScrollScreen>
  )
}
