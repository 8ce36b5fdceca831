import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { applyServerErrors } from '@/components/form/applyServerErrors'

/**
 * Returns a function that validates `form` and calls `sendRequest`. A failure becomes field errors,
 * or else `errors.root`.
 */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendRequest: (values: Values) => Promise<void>,
): () => Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await sendRequest(values)
    } catch (error) {
      const message = applyServerErrors(form, error)
      if (message) form.setError('root', { message })
    }
  })
}
