import { Hono } from 'hono'

import type { EditorEvent, EditorSummary } from '@/api/generated/types.gen'

import { requireEditor } from './authRoutes'
import { database } from './database'
import { requireRecord } from './errors'
import {
  listActiveSponsors,
  listPublicEvents,
  listPublicGuides,
  listPublicWeekends,
  MAX_EVENT_DATE,
} from './publicRecords'
import { storeEvent, storeGuide, storeSponsor, storeVenue, storeWeekend } from './records'
import { listReviewItems } from './reviewRoutes'
import { getIslandDate } from './timestamps'

export const editorRoutes = new Hono()

addRecordRoutes('events', database.events, storeEvent)
addRecordRoutes('weekends', database.weekends, storeWeekend)
addRecordRoutes('guides', database.guides, storeGuide)
addRecordRoutes('sponsors', database.sponsors, storeSponsor)
addRecordRoutes('venues', database.venues, storeVenue)

editorRoutes.get('/editor/summary', requireEditor, (context) =>
  context.json({
    reviewItemCount: listReviewItems().length,
    upcomingEventCount: listPublicEvents().filter(({ lastDate }) => lastDate >= getIslandDate())
      .length,
    upcomingWeekendCount: listPublicWeekends().length,
    featuredWeekendCount: listPublicWeekends().filter(({ featured }) => featured).length,
    publishedGuideCount: listPublicGuides().length,
    draftGuideCount: database.guides.size - listPublicGuides().length,
    activeSponsorCount: listActiveSponsors().length,
    venueCount: database.venues.size,
    maxEventDate: MAX_EVENT_DATE,
    isMaxEventDateNear: false,
  } satisfies EditorSummary),
)

type SearchableRecord = ({ title: string } | { name: string }) &
  Partial<Pick<EditorEvent, 'status' | 'firstDate' | 'lastDate'>>

function addRecordRoutes(
  collection: string,
  table: Map<string, SearchableRecord>,
  storeBody: (id: string, body: unknown) => SearchableRecord,
): void {
  editorRoutes.get(`/editor/${collection}`, requireEditor, (context) => {
    const { search = '', status, from, to } = context.req.query()
    const items = [...table.values()]
      .filter((record) => !status || record.status === status)
      .filter(({ lastDate = '' }) => !from || lastDate >= from)
      .filter(({ firstDate = '' }) => !to || firstDate <= to)
      .filter((record) =>
        ('title' in record ? record.title : record.name)
          .toLowerCase()
          .includes(search.toLowerCase()),
      )
    return context.json({ items, totalCount: items.length, nextPage: null })
  })
  editorRoutes.get(`/editor/${collection}/:id`, requireEditor, (context) =>
    context.json(requireRecord(table.get(context.req.param('id')))),
  )
  editorRoutes.put(`/${collection}/:id`, requireEditor, async (context) =>
    context.json(storeBody(context.req.param('id'), await context.req.json())),
  )
  editorRoutes.delete(`/${collection}/:id`, requireEditor, (context) => {
    table.delete(context.req.param('id'))
    return context.body(null, 204)
  })
}
