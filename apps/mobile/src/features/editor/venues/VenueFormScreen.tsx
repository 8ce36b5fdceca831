import type { ReactNode } from 'react'

import { RecordScreen } from '../records/RecordScreen'
import { VenueForm } from './VenueForm'
import { VENUE_TYPE } from './venueType'

export function VenueFormScreen(): ReactNode {
  return <RecordScreen recordType={VENUE_TYPE} Form={VenueForm} />
}
