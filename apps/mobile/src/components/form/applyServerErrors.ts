import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form'

import { getErrorBody, getErrorMessage } from '@/api/errors'

/**
 * Shows each of a failed request's `fieldErrors` beside its field, and scrolls to the first.
 * Returns the message for the form as a whole: an error that has no field, else the request's own.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  toFieldName: (serverPath: string) => string = (serverPath) => serverPath,
): string {
  let formMessage = getErrorMessage(error)
  let shouldFocus = true
  for (const [serverPath, message] of Object.entries(getErrorBody(error)?.fieldErrors ?? {})) {
    const name = toFieldName(serverPath)
    if (isFieldName(form.getValues(), name)) {
      form.setError(name, { type: 'server', message }, { shouldFocus })
      shouldFocus = false
    } else {
      formMessage = message
    }
  }
  return formMessage
}

function isFieldName<Values extends FieldValues>(
  values: Values,
  name: string,
): name is FieldPath<Values> {
  return get(values, name) !== undefined
}
