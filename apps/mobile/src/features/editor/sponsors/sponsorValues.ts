import * as z from 'zod'

import type { EditorSponsor } from '@/api/generated/types.gen'
import { zSponsorInput } from '@/api/generated/zod.gen'
import { createTextSchema, createUrlSchema } from '@/components/form/fieldSchemas'
import { type IsoDate, shiftDate } from '@/domain/dates'

const apiFields = zSponsorInput.shape

export const sponsorSchema = z
  .object({
    name: createTextSchema(apiFields.name, 'Enter a name.'),
    bannerUrl: z.string().min(1, 'Upload a banner.'),
    linkUrl: createUrlSchema(apiFields.linkUrl).min(1, 'Enter a web address.'),
    slot: apiFields.slot,
    activeFrom: z.string(),
    activeTo: z.string().min(1, 'Choose a date.'),
  })
  .refine(({ activeFrom, activeTo }) => activeFrom <= activeTo, {
    path: ['activeTo'],
    message: 'The last day can’t be before the first day.',
  })

export type SponsorValues = z.infer<typeof sponsorSchema>

export function toSponsorValues(sponsor: EditorSponsor | undefined, today: IsoDate): SponsorValues {
  return {
    name: sponsor?.name ?? '',
    bannerUrl: sponsor?.bannerUrl ?? '',
    linkUrl: sponsor?.linkUrl ?? '',
    slot: sponsor?.slot ?? 'weekends',
    activeFrom: sponsor?.activeFrom ?? today,
    activeTo: sponsor?.activeTo ?? '',
  }
}

/** A sponsor is public exactly within its active dates, so unpublishing ends them yesterday. */
export function endActiveDates(values: SponsorValues, today: IsoDate): SponsorValues {
  const activeTo = shiftDate(today, -1)
  const activeFrom = values.activeFrom < activeTo ? values.activeFrom : activeTo
  return { ...values, activeFrom, activeTo }
}
