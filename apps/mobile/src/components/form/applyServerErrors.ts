import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form'

import { getErrorBody, getErrorMessage } from '@/api/errors'

/**
 * Shows each of a failed request's `fieldErrors` beside its field, and scrolls to the first.
 * Returns the message that no field shows, or undefined if the fields show all of them.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  toFieldName: (serverPath: string) => string = (serverPath) => serverPath,
): string | undefined {
  const fieldErrors = Object.entries(getErrorBody(error)?.fieldErrors ?? {})
  if (fieldErrors.length === 0) return getErrorMessage(error)

  let formMessage: string | undefined
  let shouldFocus = true
  for (const [serverPath, message] of fieldErrors) {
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
