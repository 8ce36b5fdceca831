import * as z from 'zod'

import type { AppearancePreference } from '@/services/Services'
import type { UserDataEntry } from '@/storage/userData'

export const APPEARANCE_PREFERENCE: UserDataEntry<AppearancePreference> = {
  key: 'appearance',
  version: 1,
  schema: z.enum(['automatic', 'light', 'dark']),
  defaultValue: 'automatic',
}
