import * as z from 'zod'

import type { EditorGuide, GuideInput } from '@/api/generated/types.gen'
import { zGuideInput, zGuidePlaceInput, zSeason, zTown } from '@/api/generated/zod.gen'
import {
  createPhoneSchema,
  createTextSchema,
  createUrlSchema,
  toOptionalText,
  toOptionalUrl,
} from '@/components/form/fieldSchemas'

import { coverSchema, toCoverValues } from '../images/coverValues'

const apiFields = zGuideInput.shape
const apiPlaceFields = zGuidePlaceInput.shape

const placeSchema = z.object({
  name: createTextSchema(apiPlaceFields.name, 'Enter a name.'),
  town: zTown.nullable(),
  url: createUrlSchema(apiPlaceFields.url),
  phone: createPhoneSchema(apiPlaceFields.phone),
})

export const guideSchema = z.object({
  title: createTextSchema(apiFields.title, 'Enter a title.'),
  authorName: createTextSchema(apiFields.authorName),
  category: apiFields.category,
  seasons: z.array(zSeason),
  bodyMarkdown: createTextSchema(apiFields.bodyMarkdown),
  places: z.array(placeSchema),
  cover: coverSchema,
})

export type GuideValues = z.infer<typeof guideSchema>
export type PlaceValues = z.infer<typeof placeSchema>

export function toGuideValues(guide: EditorGuide | undefined): GuideValues {
  return {
    title: guide?.title ?? '',
    authorName: guide?.authorName ?? '',
    category: guide?.category ?? 'itinerary',
    seasons: guide?.seasons ?? [],
    bodyMarkdown: guide?.bodyMarkdown ?? '',
    places: (guide?.places ?? []).map(({ name, town, url, phone }) => ({
      name,
      town,
      url: url ?? '',
      phone: phone ?? '',
    })),
    cover: toCoverValues(guide),
  }
}

export function toGuideInput({ cover, ...values }: GuideValues): GuideInput {
  return {
    ...values,
    ...cover,
    authorName: toOptionalText(values.authorName),
    places: values.places.map((place) => ({
      ...place,
      url: toOptionalUrl(place.url),
      phone: toOptionalText(place.phone),
    })),
  }
}
