import * as z from 'zod'

import { zEventCategory, zTown } from '@/api/generated/zod.gen'
import { BYTES_PER_MEGABYTE } from '@/api/postFile'
import type { PickedFile } from '@/services/Services'

/** The server's limit, checked here too so that a refusal does not wait for a slow upload. */
export const MAX_FILE_MEGABYTES = 10

export const importFormSchema = z.object({
  file: z
    .custom<PickedFile | null>()
    .refine(
      (file) => (file?.byteCount ?? 0) <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter range of dates.`,
    )
    .refine(Boolean, 'Choose a file.'),
  town: zTown.nullable().refine(Boolean, 'Choose a town.'),
  category: zEventCategory,
})

export type ImportFormValues = z.infer<typeof importFormSchema>

export type ImportRequest = {
  [Name in keyof ImportFormValues]: NonNullable<ImportFormValues[Name]>
}
