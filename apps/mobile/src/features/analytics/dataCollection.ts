import { useEffect } from 'react'
import * as z from 'zod'

import { useServices } from '@/services/ServicesProvider'
import type { UserDataEntry } from '@/storage/userData'
import { useUserData } from '@/storage/UserDataProvider'

/** Whether usage counts and crash reports may be sent. */
export const DATA_COLLECTION_PREFERENCE: UserDataEntry<boolean> = {
  key: 'dataCollection',
  version: 1,
  schema: z.boolean(),
  defaultValue: true,
}

export function useCrashReportingPreference(): void {
  const { crashReporter } = useServices()
  const [isEnabled] = useUserData(DATA_COLLECTION_PREFERENCE)
  useEffect(() => crashReporter.setCollectionEnabled(isEnabled), [crashReporter, isEnabled])
}
