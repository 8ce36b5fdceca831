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

export function EventListScreen(): ReactNode {
  const today = useToday()
  const [status, setStatus] = useState<ReviewStatus | null>(null)
  const list = useRecordList(['events', status], (query) =>
    listEditorEvents({ query: { ...query, status } }),
  )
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
      emptyState={{
        illustrationKey: 'lanterns',
        title: status ? 'No events like that' : 'No events yet',
        message: status
          ? 'Choose All to see the whole calendar.'
          : 'Add one date, or a whole season of them at once.',
      }}
    />
  )
}
