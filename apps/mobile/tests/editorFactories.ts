import { buildEvent, buildGuide, buildSponsor, buildWeekend } from './factories'

export const LOADED_VERSION = '2027-07-02T09:00:00.123456-04:00'

const SERIES_ID = '5f2b7d94-6c1a-4e3b-9a80-7b6c5d4e3f21'
const LISTING_FIELDS = { status: 'approved', createdAt: LOADED_VERSION, updatedAt: LOADED_VERSION }

export function buildEditorEvent(overrides) {
  return buildEvent({ ...LISTING_FIELDS, source: 'editor', ...overrides })
}

/** One event per status, on consecutive Tuesdays from July 13. */
export function buildEditorSeries(statuses) {
  const events = statuses.map((status, index) =>
    buildEditorEvent({
      status,
      seriesId: SERIES_ID,
      startsAt: `2027-07-${13 + index * 7}T10:30:00-04:00`,
    }),
  )
  const referenceEvent = events.find((event) => event.status === 'pending') ?? events[0]
  return { id: SERIES_ID, events, referenceEvent, updatedAt: LOADED_VERSION }
}

export function buildEditorWeekend(overrides) {
  return buildWeekend({ ...LISTING_FIELDS, hasProjectedDates: false, ...overrides })
}

export function buildEditorGuide(overrides) {
  return buildGuide({ published: true, updatedAt: LOADED_VERSION, ...overrides })
}

export function buildEditorSponsor(overrides) {
  return buildSponsor({ updatedAt: LOADED_VERSION, ...overrides })
}

export function buildPickedFile(overrides) {
  return { name: 'photo.jpg', byteCount: 1000, appendTo: jest.fn(), ...overrides }
}
