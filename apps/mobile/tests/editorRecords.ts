// A mock of the routes that list, load, save and delete the editor's records.
import { createFakeServices } from './fakeServices'
import { mockApi } from './mockApi'
import { renderApp } from './renderApp'

export const SAVED_VERSION = '2027-07-10T10:00:00.654321-04:00'

const PAGE_SIZE = 3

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
