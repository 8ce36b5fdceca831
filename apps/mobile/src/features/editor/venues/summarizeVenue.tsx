import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'

import type { PublicVenue } from '@/api/generated/types.gen'
import { Icon } from '@/components/Icon'
import { TOWN_NAMES } from '@/domain/towns'

import type { RecordSummary } from '../records/RecordRow'

export function summarizeVenue(venue: PublicVenue): RecordSummary {
  const hasPin = venue.lat !== null
  return {
    title: venue.name,
    overline: [TOWN_NAMES[venue.town]],
    details: [venue.address, !hasPin && 'No map pin'],
    badge: (
      <Icon
        icon={hasPin ? MapPin : MapPinOff}
        size={22}
        color={hasPin ? 'primary-text' : 'muted-foreground'}
      />
    ),
  }
}
