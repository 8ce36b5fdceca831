import { randomUUID } from 'node:crypto'

import { buildEvent, buildWeekend } from './factories'

const CREATED_AT = '2027-07-08T09:00:00-04:00'

function buildPendingEvent(overrides) {
  return buildEvent({
    createdAt: CREATED_AT,
    source: 'submission',
    status: 'pending',
    ...overrides,
  })
}

function buildItem({ id, updatedAt }, overrides) {
  const defaults = {
    createdAt: CREATED_AT,
    source: 'submission',
    contact: null,
    possibleDuplicate: null,
  }
  return { id, updatedAt, ...defaults, ...overrides }
}

export function buildEventItem(eventOverrides, itemOverrides) {
  const event = buildPendingEvent(eventOverrides)
  return buildItem(event, { kind: 'event', event, ...itemOverrides })
}

/** `exceptions` holds the overrides of each event that differs from the first. */
export function buildSeriesItem({ occurrenceDates, exceptions = [] }) {
  const event = buildPendingEvent({ startsAt: `${occurrenceDates[0]}T10:30:00-04:00` })
  return buildItem(event, {
    id: randomUUID(),
    kind: 'series',
    event,
    occurrenceDates,
    exceptions: exceptions.map(buildPendingEvent),
  })
}

export function buildWeekendItem(weekendOverrides) {
  const weekend = buildWeekend({
    createdAt: CREATED_AT,
    status: 'pending',
    hasProjectedDates: false,
    ...weekendOverrides,
  })
  return buildItem(weekend, { kind: 'weekend', source: 'editor', weekend })
}

export function buildSourceUpdateItem(proposedValues, itemOverrides) {
  const event = buildPendingEvent({ source: 'import', status: 'approved' })
  return buildItem(event, {
    id: randomUUID(),
    kind: 'sourceUpdate',
    source: 'import',
    sourceName: 'Grange Hall',
    change: 'changed',
    changedDetails: [],
    event,
    proposed: { ...event, ...proposedValues },
    ...itemOverrides,
  })
}

export function buildEditorSummary(overrides) {
  return {
    reviewItemCount: 12,
    upcomingEventCount: 140,
    upcomingWeekendCount: 9,
    featuredWeekendCount: 3,
    publishedGuideCount: 6,
    draftGuideCount: 1,
    activeSponsorCount: 4,
    venueCount: 52,
    maxEventDate: '2027-12-31',
    isMaxEventDateNear: false,
    ...overrides,
  }
}
