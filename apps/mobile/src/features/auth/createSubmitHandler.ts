import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { getErrorBody, getErrorMessage } from '@/api/errors'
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
      if (getErrorBody(error)?.fieldErrors) applyServerErrors(form, error)
      else form.setError('root', { message: getErrorMessage(error) })
    }
  })
}
