import { useEffect } from 'react'
import { useFormContext, useFormState } from 'react-hook-form'

/**
 * After a submit, revalidates every field on each change. react-hook-form revalidates only the
 * changed field, which leaves a stale error on the fields that depend on it.
 */
export function useRevalidateOnChange(): void {
  const { subscribe, trigger } = useFormContext()
  const { isSubmitted } = useFormState()
  useEffect(() => {
    if (!isSubmitted) return
    return subscribe({ formState: { values: true }, callback: () => void trigger() })
  }, [isSubmitted, subscribe, trigger])
}
