import type { ComponentProps, ReactNode } from 'react'

import type { EmptyState } from '@/components/EmptyState'

import { EditorFallback } from '../EditorFallback'
import { RecordRowsSkeleton } from './RecordRow'
import type { RecordList } from './useRecordList'

interface RecordListFallbackProps {
  list: RecordList<unknown>
  /** Applies while the search text is blank. */
  emptyState: ComponentProps<typeof EmptyState>
}

export function RecordListFallback({ list, emptyState }: RecordListFallbackProps): ReactNode {
  const noMatchesState = {
    illustrationKey: 'fishing',
    title: 'No matches',
    message: 'Try fewer or different words.',
    action: { label: 'Show all', onPress: () => list.setSearchText('') },
  }
  return (
    <EditorFallback
      query={list.query}
      // Placeholder data is the result of the previous search or filter.
      isEmpty={list.query.data !== undefined && !list.query.isPlaceholderData}
      emptyState={list.search ? noMatchesState : emptyState}
      skeleton={<RecordRowsSkeleton />}
    />
  )
}
