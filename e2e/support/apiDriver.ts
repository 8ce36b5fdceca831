import { randomUUID } from 'node:crypto'

const DEFAULT_RECORDS = {
  events: {
    title: 'Harbor Band Concert',
    startsAt: '2027-07-10T19:00:00-04:00',
    town: 'edgartown',
    place: 'Old Whaling Church',
    category: 'music',
    status: 'approved',
  },
  weekends: {
    title: 'Agricultural Fair',
    startDate: '2027-08-12',
    endDate: '2027-08-15',
    illustrationKey: 'fair',
    status: 'approved',
  },
  guides: {
    title: 'A slow day up-island',
    category: 'itinerary',
    seasons: ['summer'],
    bodyMarkdown: 'Take South Road.',
    illustrationKey: 'cliffs',
    published: true,
  },
}

/** Calls the API as an editor with a random password. */
export async function createApiDriver(request) {
  const editor = await (await request.post('/test/editors')).json()

  async function sendRequest(method, url, data) {
    const headers = { Authorization: `Bearer ${editor.accessToken}` }
    const response = await request.fetch(url, { method, headers, data, failOnStatusCode: true })
    return response.status() === 204 ? undefined : response.json()
  }

  function createRecord(collection, overrides) {
    return sendRequest('PUT', `/${collection}/${randomUUID()}`, {
      ...DEFAULT_RECORDS[collection],
      ...overrides,
    })
  }

  return {
    editor,
    sendRequest,
    loadSampleData: () => sendRequest('POST', '/test/sample-data'),
    createEvent: (overrides) => createRecord('events', overrides),
    createSeries: (overrides) =>
      createRecord('series', {
        event: { ...DEFAULT_RECORDS.events, ...overrides },
        occurrenceDates: ['2027-07-10', '2027-07-17', '2027-07-24'],
      }),
    updateEvent: (event, fields) =>
      sendRequest('PUT', `/events/${event.id}`, { ...event, ...fields }),
    createWeekend: (overrides) => createRecord('weekends', overrides),
    createGuide: (overrides) => createRecord('guides', overrides),
  }
}
