import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactNode } from 'react'

import { listEditorVenues } from '@/api/generated/sdk.gen'
import type { PublicVenue } from '@/api/generated/types.gen'
import { Icon } from '@/components/Icon'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'

import { RecordListScreen } from '../records/RecordListScreen'
import type { RecordSummary } from '../records/RecordRow'
import { useRecordList } from '../records/useRecordList'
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

function summarizeVenue(venue: PublicVenue): RecordSummary {
  const hasPin = venue.lat !== null
  return {
    title: venue.name,
    details: [joinParts([venue.address, TOWN_NAMES[venue.town], !hasPin && 'No map pin'])],
    thumbnail: (
      <Icon
        icon={hasPin ? MapPin : MapPinOff}
        size={22}
        color={hasPin ? 'primary-text' : 'muted-foreground'}
      />
    ),
  }
}
