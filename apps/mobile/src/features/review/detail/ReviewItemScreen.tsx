import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'

import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { EditorFallback } from '@/features/editor/EditorFallback'

import { RejectSheet } from '../decisions/RejectSheet'
import { reviewQueueQuery } from '../queries'
import type { ReviewItem } from '../reviewItem'
import { FieldListSkeleton } from './FieldList'
import { ReviewDetail } from './ReviewDetail'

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
      <EditorFallback
        query={query}
        emptyState={{
          illustrationKey: 'fishing',
          title: 'No longer waiting',
          message: 'You or another editor has already approved, rejected or deleted it.',
          action: { label: 'Back to Review', onPress: returnToQueue },
        }}
        skeleton={<FieldListSkeleton />}
      />
    </ScrollScreen>
  )
}
