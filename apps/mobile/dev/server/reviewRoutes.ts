import { Hono } from 'hono'

import type { Decision, ReviewQueue, ReviewStatus } from '@/api/generated/types.gen'
import { zBatchDecisionInput, zRejectionInput } from '@/api/generated/zod.gen'

import { requireEditor } from './authRoutes'
import { database, findReviewable } from './database'
import { requireRecord } from './errors'
import { formatIslandTimestamp } from './timestamps'

const STATUS_BY_ACTION = { approve: 'approved', reject: 'rejected', reopen: 'pending' } as const

export const reviewRoutes = new Hono()

reviewRoutes.get('/review', requireEditor, (context) => context.json(listReviewItems()))

for (const [action, status] of Object.entries(STATUS_BY_ACTION)) {
  reviewRoutes.post(`/review/:id/${action}`, requireEditor, async (context) => {
    const { note } = zRejectionInput.parse(await context.req.json())
    return context.json(applyDecision(context.req.param('id'), status, note))
  })
  reviewRoutes.post(`/review/${action}`, requireEditor, async (context) => {
    const { items } = zBatchDecisionInput.parse(await context.req.json())
    return context.json(items.map(({ id }) => applyDecision(id, status, null)))
  })
}

export function listReviewItems(): ReviewQueue {
  return [...database.events.values(), ...database.weekends.values()]
    .filter(({ status }) => status === 'pending')
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((record) => {
      const { id, createdAt, updatedAt } = record
      const submission = database.submissions.get(id)
      const item = {
        id,
        createdAt,
        updatedAt,
        contact: submission?.contact ?? null,
        source: submission ? 'submission' : 'editor',
        possibleDuplicate: null,
      } as const
      return 'startsAt' in record
        ? { ...item, kind: 'event', event: record }
        : { ...item, kind: 'weekend', weekend: record }
    })
}

function applyDecision(id: string, status: ReviewStatus, note: string | null): Decision {
  const decision = { id, status, updatedAt: formatIslandTimestamp() }
  Object.assign(requireRecord(findReviewable(id)), decision)
  const submission = database.submissions.get(id)
  if (submission) submission.reviewNote = note
  return decision
}
