// Editor records, and a mock of the routes that list, load, save and delete them.
import { buildEvent, buildGuide, buildSponsor, buildWeekend } from './factories'
import { createFakeServices } from './fakeServices'
import { mockApi } from './mockApi'
import { renderApp } from './renderApp'

export const LOADED_VERSION = '2027-07-02T09:00:00.123456-04:00'
export const SAVED_VERSION = '2027-07-10T10:00:00.654321-04:00'

const PAGE_SIZE = 3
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

/**
 * Serves `records`, which a test can modify, under `/editor/{collection}`. A save is checked against
 * the stored version, stores nothing, and returns the stored record or else `createdRecord`.
 */
export function mockEditorRecords(collection, records, createdRecord) {
  const findRecord = (url) => records.find(({ id }) => url.includes(id))

  mockApi.onGet(new RegExp(`^/editor/${collection}\\?`)).reply(({ url }) => {
    const { search, page } = Object.fromEntries(new URLSearchParams(url.split('?')[1]))
    const matches = records.filter(({ title, name }) => (title ?? name).includes(search))
    const endIndex = Number(page) * PAGE_SIZE
    const items = matches.slice(endIndex - PAGE_SIZE, endIndex)
    const nextPage = endIndex < matches.length ? Number(page) + 1 : null
    return [200, { items, totalCount: matches.length, nextPage }]
  })
  mockApi.onGet(new RegExp(`^/editor/${collection}/`)).reply(({ url }) => {
    const record = findRecord(url)
    return record ? [200, record] : [404, { message: 'This no longer exists.' }]
  })
  mockApi.onPut(new RegExp(`^/${collection}/`)).reply(({ url, data }) => {
    const record = findRecord(url)
    const body = JSON.parse(data)
    const { updatedAt } = collection === 'series' ? body.event : body
    if (updatedAt !== record?.updatedAt) return [409, { message: 'Conflict' }]
    return [200, { ...(record ?? createdRecord), updatedAt: SAVED_VERSION }]
  })
  mockApi.onDelete(new RegExp(`^/${collection}/`)).reply(({ url }) => {
    records.splice(records.indexOf(findRecord(url)), 1)
    return [204]
  })
}

export function mockBatchDecisions() {
  for (const [action, status] of Object.entries({ approve: 'approved', reopen: 'pending' })) {
    mockApi
      .onPost(`/review/${action}`)
      .reply(({ data }) => [200, JSON.parse(data).items.map((item) => ({ ...item, status }))])
  }
}

export function renderAsEditor(url, options) {
  return renderApp(url, { services: createFakeServices({ token: 'editor-token' }), ...options })
}
