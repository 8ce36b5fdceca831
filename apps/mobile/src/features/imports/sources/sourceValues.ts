import * as z from 'zod'

import type { EditorImportSource, ImportSourceInput } from '@/api/generated/types.gen'
import { zEventCategory, zImportSourceInput } from '@/api/generated/zod.gen'
import { addDefaultScheme, createTextSchema, createUrlSchema } from '@/components/form/fieldSchemas'

const WEBCAL_SCHEME_PATTERN = /^\s*webcals?:/i

const apiFields = zImportSourceInput.shape

export const sourceSchema = z.object({
  name: createTextSchema(apiFields.name, 'Enter a name.'),
  url: z
    .string()
    .overwrite((url) => url.replace(WEBCAL_SCHEME_PATTERN, 'https:'))
    .pipe(createUrlSchema(apiFields.url).min(1, 'Enter the calendar’s address.')),
  venueId: z.string().nullable(),
  town: apiFields.town.nullable().refine(Boolean, 'Choose a town or a venue.'),
  category: zEventCategory,
})

export type SourceValues = z.infer<typeof sourceSchema>

export function toSourceValues(source: EditorImportSource | undefined): SourceValues {
  return {
    name: source?.name ?? '',
    url: source?.url ?? '',
    venueId: source?.venueId ?? null,
    town: source?.town ?? null,
    category: source?.category ?? 'other',
  }
}

/** `values` must have passed `sourceSchema`. */
export function toSourceInput(values: SourceValues): ImportSourceInput {
  return { ...values, url: addDefaultScheme(values.url), town: apiFields.town.parse(values.town) }
}
