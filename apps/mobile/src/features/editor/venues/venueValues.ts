import * as z from 'zod'

import type { PublicVenue, VenueInput } from '@/api/generated/types.gen'
import { zVenueInput } from '@/api/generated/zod.gen'
import { createTextSchema, toOptionalText } from '@/components/form/fieldSchemas'
import { isOnMap } from '@/components/map/mapTiles'

import { parseCoordinates } from './parseCoordinates'

const apiFields = zVenueInput.shape

export const venueSchema = z.object({
  name: createTextSchema(apiFields.name, 'Enter a name.'),
  town: apiFields.town.nullable().refine(Boolean, 'Choose a town.'),
  address: createTextSchema(apiFields.address),
  coordinates: z.string().trim().superRefine(checkCoordinates),
  /** One alias per line. */
  aliases: z.string(),
})

export type VenueValues = z.infer<typeof venueSchema>

export function toVenueValues(venue: PublicVenue | undefined): VenueValues {
  return {
    name: venue?.name ?? '',
    town: venue?.town ?? null,
    address: venue?.address ?? '',
    coordinates: venue && venue.lat !== null ? `${venue.lat}, ${venue.lng}` : '',
    aliases: venue?.aliases.join('\n') ?? '',
  }
}

/** `values` must have passed `venueSchema`. */
export function toVenueInput(values: VenueValues): VenueInput {
  return {
    name: values.name,
    town: apiFields.town.parse(values.town),
    address: toOptionalText(values.address),
    ...parseCoordinates(values.coordinates),
    aliases: values.aliases
      .split('\n')
      .map((alias) => alias.trim())
      .filter(Boolean),
  }
}

/** Maps a `fieldErrors` key, such as "aliases.2", to the name of a form field. */
export function toVenueFieldName(serverPath: string): string {
  return serverPath.replace(/\.\d+$/, '')
}

function checkCoordinates(text: string, context: z.RefinementCtx): void {
  if (text === '') return
  const coordinates = parseCoordinates(text)
  if (!coordinates) {
    context.addIssue('Enter latitude and longitude, like 41.3812, -70.6745.')
  } else if (!isOnMap(coordinates)) {
    context.addIssue('That’s off the island. Latitude is about 41.4, and longitude about -70.6.')
  }
}
