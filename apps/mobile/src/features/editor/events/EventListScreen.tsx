import { type ReactNode, useState } from 'react'

import { listEditorEvents } from '@/api/generated/sdk.gen'
import type { ReviewStatus } from '@/api/generated/types.gen'
import { ChipRow } from '@/components/ChipRow'
import type { Option } from '@/components/Option'
import { useToday } from '@/services/ClockProvider'

import { RecordListScreen } from '../records/RecordListScreen'
import { useRecordList } from '../records/useRecordList'
import { EventForm } from './EventForm'
import { EVENT_TYPE } from './eventType'
import { summarizeEvent } from './summarizeEvent'

const STATUS_OPTIONS: Option<ReviewStatus | null>[] = [
  { value: null, label: 'All' },
  { value: 'approved', label: 'Published' },
  { value: 'pending', label: 'Unpublished' },
  { value: 'rejected', label: 'Rejected' },
]

const NO_EVENTS_STATE = {
  illustrationKey: 'lanterns',
  title: 'No events yet',
  message: 'Add one date, or a whole season.',
}

export function EventListScreen(): ReactNode {
  const today = useToday()
  const [status, setStatus] = useState<ReviewStatus | null>(null)
  const list = useRecordList(['events', status], (query) =>
    listEditorEvents({ query: { ...query, status } }),
  )
  const noMatchesState = {
    illustrationKey: 'fishing',
    title: 'Nothing here',
    message: 'No event has that status.',
    action: { label: 'Show all', onPress: () => setStatus(null) },
  }
  return (
    <RecordListScreen
      title="Events"
      recordType={EVENT_TYPE}
      Form={EventForm}
      list={list}
      summarizeRecord={(event) => summarizeEvent(event, today)}
      filters={
        <ChipRow
          accessibilityLabel="Show"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
      isFiltered={status !== null}
      emptyState={status ? noMatchesState : NO_EVENTS_STATE}
    />
  )
}
