import { randomUUID } from 'node:crypto'

/** Puts a visitor's event in the review queue. By default it is in Edgartown today. */
export function submitEvent(api, overrides) {
  return api.sendRequest('POST', '/submissions', {
    id: randomUUID(),
    kind: 'event',
    contact: 'organizer@example.com',
    rateLimitKey: randomUUID(),
    payload: {
      title: 'Porch Poetry',
      startsAt: '2027-07-10T19:00:00-04:00',
      town: 'edgartown',
      place: 'Edgartown Public Library',
      category: 'talk',
      ...overrides,
    },
  })
}
