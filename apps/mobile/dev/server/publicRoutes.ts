import { Hono } from 'hono'

import type { AppConfig, SubmissionReceipt } from '@/api/generated/types.gen'
import { zSubmissionInput } from '@/api/generated/zod.gen'

import { database, findReviewable } from './database'
import { requireRecord, throwNotImplemented } from './errors'
import {
  listActiveSponsors,
  listPublicEvents,
  listPublicGuides,
  listPublicWeekends,
  MAX_EVENT_DATE,
} from './publicRecords'
import { storeEvent, storeWeekend } from './records'
import { formatIslandTimestamp } from './timestamps'

export const publicRoutes = new Hono()

publicRoutes.get('/events', (context) => {
  const { from = '', to = '', town, category } = context.req.query()
  const events = listPublicEvents()
    .filter((event) => event.firstDate <= to && event.lastDate >= from)
    .filter((event) => !town || event.town === town)
    .filter((event) => !category || event.category === category)
  return context.json(events)
})

publicRoutes.get('/events/:id', (context) => {
  const event = listPublicEvents().find(({ id }) => id === context.req.param('id'))
  return context.json(requireRecord(event))
})

publicRoutes.get('/sponsors', (context) => {
  const { slot } = context.req.query()
  return context.json(listActiveSponsors().filter((sponsor) => !slot || sponsor.slot === slot))
})

publicRoutes.get('/weekends', (context) => context.json(listPublicWeekends()))
publicRoutes.get('/guides', (context) => context.json(listPublicGuides()))
publicRoutes.get('/venues', (context) => context.json([...database.venues.values()]))
publicRoutes.get('/holidays', (context) => context.json([]))
publicRoutes.get('/health', (context) => context.body(null, 204))
publicRoutes.post('/analytics', (context) => context.body(null, 204))

publicRoutes.get('/config', (context) =>
  context.json({
    maxEventDate: MAX_EVENT_DATE,
    contactEmail: 'hello@tidings.example',
    publicUrl: new URL(context.req.url).origin,
    townAliases: [],
  } satisfies AppConfig),
)

publicRoutes.post('/submissions', async (context) => {
  const { id, kind, contact, payload } = zSubmissionInput.parse(await context.req.json())
  if ('occurrenceDates' in payload && payload.occurrenceDates) throwNotImplemented()
  if (!database.submissions.has(id)) {
    database.submissions.set(id, {
      kind,
      contact,
      createdAt: formatIslandTimestamp(),
      reviewNote: null,
    })
    const storePayload = kind === 'event' ? storeEvent : storeWeekend
    storePayload(id, { ...payload, status: 'pending' })
  }
  return context.json(buildReceipt(id), 201)
})

publicRoutes.get('/submissions/:id', (context) =>
  context.json(buildReceipt(context.req.param('id'))),
)

function buildReceipt(id: string): SubmissionReceipt {
  const { kind, createdAt, reviewNote } = requireRecord(database.submissions.get(id))
  const status = findReviewable(id)?.status ?? 'rejected'
  return {
    id,
    kind,
    createdAt,
    reviewNote,
    recordId: id,
    status: status === 'pending' ? 'sent' : status,
  }
}
