import type { ReactNode } from 'react'

import { listEditorVenues } from '@/api/generated/sdk.gen'

import { RecordListScreen } from '../records/RecordListScreen'
import { useRecordList } from '../records/useRecordList'
import { summarizeVenue } from './summarizeVenue'
import { VenueForm } from './VenueForm'
import { VENUE_TYPE } from './venueType'

export function VenueListScreen(): ReactNode {
  const list = useRecordList(['venues'], (query) => listEditorVenues({ query }))
  return (
    <RecordListScreen
      title="Venues"
      recordType={VENUE_TYPE}
      Form={VenueForm}
      list={list}
      summarizeRecord={summarizeVenue}
      emptyState={{
        illustrationKey: 'street',
        title: 'No venues yet',
        message: 'Picking a venue fills in an event’s town, address and map pin.',
      }}
    />
  )
}
