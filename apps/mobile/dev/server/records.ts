// Each function builds a record from a request body, stores it under `id` and returns it.
import { randomUUID } from 'node:crypto'

import type {
  EditorEvent,
  EditorGuide,
  EditorSponsor,
  EditorWeekend,
  PublicVenue,
} from '@/api/generated/types.gen'
import {
  zEventInput,
  zGuideInput,
  zSponsorInput,
  zVenueInput,
  zWeekendInput,
} from '@/api/generated/zod.gen'

import { database } from './database'
import { formatIslandTimestamp, getIslandDate } from './timestamps'

export function storeEvent(id: string, body: unknown): EditorEvent {
  const input = zEventInput.parse(body)
  const previous = database.events.get(id)
  const firstDate = getIslandDate(Date.parse(input.startsAt))
  return storeRecord(database.events, {
    ...input,
    id,
    startsAt: formatIslandTimestamp(input.startsAt),
    endsAt: input.endsAt && formatIslandTimestamp(input.endsAt),
    firstDate,
    // endsAt is exclusive.
    lastDate: input.endsAt ? getIslandDate(Date.parse(input.endsAt) - 1) : firstDate,
    status: previous?.status ?? input.status,
    source: database.submissions.has(id) ? 'submission' : 'editor',
    seriesId: null,
    weekendId: null,
    createdAt: previous?.createdAt ?? formatIslandTimestamp(),
    updatedAt: formatIslandTimestamp(),
  })
}

export function storeWeekend(id: string, body: unknown): EditorWeekend {
  const { schedule = [], ...input } = zWeekendInput.parse(body)
  const previous = database.weekends.get(id)
  return storeRecord(database.weekends, {
    ...input,
    id,
    schedule: schedule.map((item) => ({ ...item, id: randomUUID(), weekendId: id })),
    status: previous?.status ?? input.status,
    hasProjectedDates: false,
    createdAt: previous?.createdAt ?? formatIslandTimestamp(),
    updatedAt: formatIslandTimestamp(),
  })
}

export function storeGuide(id: string, body: unknown): EditorGuide {
  const { places = [], seasons = [], ...input } = zGuideInput.parse(body)
  return storeRecord(database.guides, {
    ...input,
    id,
    seasons,
    places: places.map((place) => ({ ...place, id: randomUUID(), guideId: id })),
    updatedAt: formatIslandTimestamp(),
  })
}

export function storeSponsor(id: string, body: unknown): EditorSponsor {
  return storeRecord(database.sponsors, {
    ...zSponsorInput.parse(body),
    id,
    updatedAt: formatIslandTimestamp(),
  })
}

export function storeVenue(id: string, body: unknown): PublicVenue {
  const { aliases = [], ...input } = zVenueInput.parse(body)
  return storeRecord(database.venues, { ...input, id, aliases, updatedAt: formatIslandTimestamp() })
}

function storeRecord<Row extends { id: string }>(table: Map<string, Row>, record: Row): Row {
  table.set(record.id, record)
  return record
}
