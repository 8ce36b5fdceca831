import type { PublicEvent } from '@/api/generated/types.gen'
import type { Town } from '@/domain/towns'

type EventLocation = Pick<PublicEvent, 'town' | 'place' | 'address' | 'lat' | 'lng'>

/** Coordinates, with the text of the location that they belong to. */
export interface MapPin {
  town: Town
  place: string
  address: string
  lat: number
  lng: number
}

export interface LocationText {
  town: Town | null
  place: string
  address: string
}

export interface LocationValues extends LocationText {
  /** A stale pin fails validation. */
  pin: MapPin | null
}

export function toLocationValues(location: EventLocation): LocationValues {
  const { town, place, lat, lng } = location
  const text = { town, place, address: location.address ?? '' }
  return { ...text, pin: lat !== null && lng !== null ? { ...text, lat, lng } : null }
}

export function isPinStale(pin: MapPin, { town, place, address }: LocationText): boolean {
  return pin.town !== town || pin.place !== place.trim() || pin.address !== address.trim()
}

/** Assigns the coordinates of `pin` to the edited location. */
export function relabelPin(pin: MapPin, { town, place, address }: LocationText): MapPin {
  return { ...pin, town: town ?? pin.town, place: place.trim(), address: address.trim() }
}
