import { isAxiosError } from 'axios'
import { ZodError } from 'zod'

import type { HttpError } from './generated/types.gen'
import { zHttpError } from './generated/zod.gen'

/** Returns the HTTP status of a failed request, or undefined if there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined
}

/** True if the API was not reached. A body that fails validation is typically a captive portal's. */
export function isConnectionError(error: unknown): boolean {
  return (isAxiosError(error) && !error.response) || error instanceof ZodError
}

/** Returns the API's error body, or undefined if the response did not come from the API. */
export function getErrorBody(error: unknown): HttpError | undefined {
  return isAxiosError(error) ? zHttpError.safeParse(error.response?.data).data : undefined
}

/** Returns a message for the user: the server's own if it sent one. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error))
    return 'We couldn’t reach Tidings. Check your connection and try again.'
  return getErrorBody(error)?.message ?? 'Something went wrong. Please try again.'
}
