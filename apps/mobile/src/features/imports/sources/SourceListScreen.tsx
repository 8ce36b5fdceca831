import { useQuery } from '@tanstack/react-query'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { ListScreen } from '@/components/screens/ListScreen'
import { ActionCardsSkeleton } from '@/features/editor/ActionCardsSkeleton'
import { EditorFallback } from '@/features/editor/EditorFallback'
import { RecordSplitView } from '@/features/editor/records/RecordSplitView'
import { NEW_RECORD_ID } from '@/features/editor/records/RecordType'
import { useRecordSelection } from '@/features/editor/records/useRecordSelection'

import { sourcesQuery } from './queries'
import { SourceCard } from './SourceCard'
import { SourceForm } from './SourceForm'
import { SOURCE_TYPE } from './sourceType'
import { useReviewCounts } from './useReviewCounts'

export function SourceListScreen(): ReactNode {
  const query = useQuery(sourcesQuery)
  const sources = query.data ?? []
  const reviewCounts = useReviewCounts(sources)
  const selection = useRecordSelection(SOURCE_TYPE, sources[0]?.id)
  const createSource = (): void => selection.selectRecord(NEW_RECORD_ID)

  return (
    <RecordSplitView selection={selection} recordType={SOURCE_TYPE} Form={SourceForm}>
      <ListScreen
        title="Import sources"
        subtitle="Venues’ calendars, checked hourly"
        parentHref="/editor"
        actions={
          <Button
            label="New"
            accessibilityLabel="Add source"
            icon={Plus}
            size="medium"
            onPress={createSource}
          />
        }
        items={sources}
        keyExtractor={(source) => source.id}
        renderItem={(source) => (
          <SourceCard
            // The card holds its refresh request, which a recycled cell must not inherit.
            key={source.id}
            source={source}
            reviewItemCount={reviewCounts.get(source.name) ?? 0}
            isSelected={source.id === selection.selectedId}
            onPress={() => selection.selectRecord(source.id)}
          />
        )}
        fallback={
          <EditorFallback
            query={query}
            emptyState={{
              illustrationKey: 'books',
              title: 'No sources yet',
              message: 'Subscribe to a venue’s calendar, and its events will come to you.',
              action: { label: 'New source', onPress: createSource },
            }}
            skeleton={<ActionCardsSkeleton />}
          />
        }
      />
    </RecordSplitView>
  )
}
