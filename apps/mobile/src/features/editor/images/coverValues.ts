import * as z from 'zod'

import { DEFAULT_ILLUSTRATION_KEY } from '@/components/illustrations'

export const coverSchema = z.object({
  illustrationKey: z.string(),
  coverUrl: z.string().nullable(),
})

export type CoverValues = z.infer<typeof coverSchema>

export function toCoverValues(record: CoverValues | undefined): CoverValues {
  return {
    illustrationKey: record?.illustrationKey ?? DEFAULT_ILLUSTRATION_KEY,
    coverUrl: record?.coverUrl ?? null,
  }
}
