import { getErrorBody, getErrorStatus } from '@/api/errors'
import { createSubmission } from '@/api/generated/sdk.gen'
import type { SubmissionInput } from '@/api/generated/types.gen'
import { toOptionalText } from '@/components/form/fieldSchemas'
import { toEventContent } from '@/features/eventForm/eventFormValues'
import { toWeekendContent } from '@/features/eventForm/weekendFormValues'

import { type Receipt, type ReceiptState, toReceiptState } from './receipts'
import { listSeriesDates } from './submissionValues'

const TOO_MANY_REQUESTS = 429
/** The route is public, so these come from a captive portal or a proxy. */
const INTERMEDIARY_STATUSES = [401, 403, 407, 408]

export interface PostResult {
  state: ReceiptState
  error?: unknown
}

/** Never rejects: a failed request resolves to the state 'queued' or 'failed'. */
export async function postSubmission(receipt: Receipt): Promise<PostResult> {
  try {
    const { data } = await createSubmission({ body: toRequestBody(receipt) })
    return { state: toReceiptState(data) }
  } catch (error) {
    return { state: { ...classifyError(error), recordId: null }, error }
  }
}

function toRequestBody({ id, rateLimitKey, values }: Receipt): SubmissionInput {
  const envelope = { id, rateLimitKey, contact: toOptionalText(values.contact) }
  if (values.kind === 'weekend') {
    return { ...envelope, kind: 'weekend', payload: toWeekendContent(values) }
  }
  const payload = { ...toEventContent(values), occurrenceDates: listSeriesDates(values) }
  return { ...envelope, kind: 'event', payload }
}

/** Only a refusal by the API itself is final. */
function classifyError(error: unknown): Pick<Receipt, 'status' | 'note'> {
  const httpStatus = getErrorStatus(error)
  const body = getErrorBody(error)
  if (!httpStatus || !body || httpStatus >= 500 || INTERMEDIARY_STATUSES.includes(httpStatus)) {
    return { status: 'queued', note: null }
  }
  if (httpStatus === TOO_MANY_REQUESTS) return { status: 'queued', note: body.message }
  const fieldMessages = Object.values(body.fieldErrors ?? {})
  return { status: 'failed', note: fieldMessages.join(' ') || body.message }
}
