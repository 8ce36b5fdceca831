import { useCallback, useEffect, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'

import { useUserDataStore } from '@/storage/UserDataProvider'

import { DRAFT, type Draft } from '../draft'
import type { SubmissionValues } from '../submissionValues'

/** Stores the form's values in `draft` after each change. */
export function useDraftAutosave(
  { subscribe }: UseFormReturn<SubmissionValues>,
  draft: Draft,
): { hasFailed: boolean; storeDraft: (draft: Draft) => void } {
  const store = useUserDataStore()
  const [hasFailed, setHasFailed] = useState(false)

  const storeDraft = useCallback(
    (nextDraft: Draft) => {
      store
        .updateValue(DRAFT, () => nextDraft)
        .then(() => setHasFailed(false))
        .catch(() => setHasFailed(true))
    },
    [store],
  )

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => storeDraft({ ...draft, values }),
      }),
    [subscribe, storeDraft, draft],
  )

  return { hasFailed, storeDraft }
}
