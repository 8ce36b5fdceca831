import type { PublicEvent, PublicWeekend } from '@/api/generated/types.gen'

/** A record that can be saved, shared and added to the device calendar. */
export type Listing =
  | { kind: 'event'; event: PublicEvent }
  | { kind: 'weekend'; weekend: PublicWeekend }

export function getListingRecord(listing: Listing): PublicEvent | PublicWeekend {
  return listing.kind === 'event' ? listing.event : listing.weekend
}
