import { useEffect, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'

import { useUserDataStore } from '@/storage/UserDataProvider'

import { DRAFT, type Draft } from '../draft'
import type { SubmissionValues } from '../submissionValues'

/** Stores the form's values in `draft` after each change. */
export function useDraftAutosave(
  { subscribe }: UseFormReturn<SubmissionValues>,
  draft: Draft,
): { hasFailed: boolean } {
  const store = useUserDataStore()
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    function saveValues({ values }: { values: SubmissionValues }): void {
      store
        .updateValue(DRAFT, () => ({ ...draft, values }))
        .then(() => setHasFailed(false))
        .catch(() => setHasFailed(true))
    }
    return subscribe({ formState: { values: true }, callback: saveValues })
  }, [subscribe, store, draft])

  return { hasFailed }
}
