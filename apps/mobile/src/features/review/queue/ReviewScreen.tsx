import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { ListScreen } from '@/components/screens/ListScreen'
import { SplitView } from '@/components/screens/SplitView'
import { formatCount } from '@/domain/textFormats'
import { ActionCardsSkeleton } from '@/features/editor/ActionCardsSkeleton'
import { EditorFallback } from '@/features/editor/EditorFallback'
import { useAnnouncement } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { RejectSheet } from '../decisions/RejectSheet'
import { ReviewDetail } from '../detail/ReviewDetail'
import { reviewQueueQuery } from '../queries'
import { formatQueueSummary, formatSelectionSummary } from '../reviewFormats'
import type { ReviewItem } from '../reviewItem'
import { BatchActions } from './BatchActions'
import { QueueControls } from './QueueControls'
import { ReviewCard, ReviewCheckboxCard } from './ReviewCard'
import { useBatchSelection } from './useBatchSelection'
import { useDetailItem } from './useDetailItem'
import { useFilteredQueue } from './useFilteredQueue'

const EMPTY_STATE = {
  illustrationKey: 'beach',
  title: 'All caught up',
  message: 'New submissions and imported events wait here for you.',
  action: { label: 'Import a file', onPress: () => router.navigate('/editor/import') },
}

/** The `source` route parameter sets the initial source filter. */
export function ReviewScreen(): ReactNode {
  const { source = null } = useLocalSearchParams<{ source?: string }>()
  const query = useQuery(reviewQueueQuery)
  const queue = useFilteredQueue(query.data, source)
  const { items } = queue
  const selection = useBatchSelection(items)
  const [isSelecting, setIsSelecting] = useState(false)
  const [itemToReject, setItemToReject] = useState<ReviewItem | null>(null)
  const [detailItem, openItem] = useDetailItem(queue)

  const hasItems = items.length > 0
  const queueSummary = formatQueueSummary(items, useToday())
  const selectionSummary = isSelecting ? formatSelectionSummary(selection.selectedItems) : undefined
  useAnnouncement(selectionSummary)

  function stopSelecting(): void {
    setIsSelecting(false)
    selection.clearSelection()
  }

  function toggleItem(item: ReviewItem): void {
    selection.toggleItem(item)
    if (detailItem) openItem(item)
  }

  function renderItem(item: ReviewItem): ReactNode {
    return isSelecting ? (
      <ReviewCheckboxCard
        item={item}
        isSelected={item.id === detailItem?.id}
        isChecked={selection.isSelected(item)}
        onPress={() => toggleItem(item)}
      />
    ) : (
      <ReviewCard
        item={item}
        isSelected={item.id === detailItem?.id}
        onPress={() => openItem(item)}
        onRequestNote={() => setItemToReject(item)}
      />
    )
  }

  return (
    <SplitView
      detail={
        detailItem && (
          <ReviewDetail
            key={detailItem.id}
            item={detailItem}
            hasActions={!isSelecting}
            onRequestNote={setItemToReject}
          />
        )
      }
    >
      <ListScreen
        title="Review"
        subtitle={hasItems ? (selectionSummary ?? queueSummary) : undefined}
        parentHref="/editor"
        actions={
          hasItems && (
            <Button
              label={isSelecting ? 'Done' : 'Select'}
              variant="raised"
              size="medium"
              onPress={isSelecting ? stopSelecting : () => setIsSelecting(true)}
            />
          )
        }
        controls={
          hasItems && (
            <>
              <QueueControls queue={queue} />
              {selection.staleItemCount > 0 && (
                <Notice
                  icon={RefreshCw}
                  message={`Deselected ${formatCount(selection.staleItemCount, 'item')} that just changed`}
                />
              )}
            </>
          )
        }
        items={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        fallback={
          <EditorFallback
            query={query}
            emptyState={EMPTY_STATE}
            skeleton={<ActionCardsSkeleton />}
          />
        }
        footer={
          hasItems &&
          isSelecting && (
            <BatchActions items={items} selection={selection} onApproved={stopSelecting} />
          )
        }
      />
      {itemToReject && <RejectSheet item={itemToReject} onClose={() => setItemToReject(null)} />}
    </SplitView>
  )
}
