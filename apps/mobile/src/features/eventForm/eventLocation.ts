import type { PublicEvent } from '@/api/generated/types.gen'
import type { Town } from '@/domain/towns'

export type EventLocation = Pick<PublicEvent, 'town' | 'place' | 'address' | 'lat' | 'lng'>

/** Coordinates, with the text of the location that they belong to. */
export interface MapPin {
  town: Town
  place: string
  address: string
  lat: number
  lng: number
}

export interface LocationValues {
  town: Town | null
  place: string
  address: string
  /** Can be stale. Read it through `getCurrentPin`. */
  pin: MapPin | null
}

export function toLocationValues(location: EventLocation): LocationValues {
  const { town, place, lat, lng } = location
  const text = { town, place, address: location.address ?? '' }
  return { ...text, pin: lat !== null && lng !== null ? { ...text, lat, lng } : null }
}

/** Returns null once the town, the place or the address differs from the pin's. */
export function getCurrentPin({ town, place, address, pin }: LocationValues): MapPin | null {
  if (!pin) return null
  const isCurrent =
    pin.town === town && pin.place === place.trim() && pin.address === address.trim()
  return isCurrent ? pin : null
}
