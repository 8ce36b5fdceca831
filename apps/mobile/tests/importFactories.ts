import { randomUUID } from 'node:crypto'

export function buildImportedItem(overrides) {
  return {
    title: 'Dock Dance',
    startsAt: '2027-07-14T21:00:00-04:00',
    endsAt: null,
    allDay: false,
    town: 'edgartown',
    place: 'Memorial Wharf',
    category: 'music',
    scheduleStatus: 'scheduled',
    isLocationUnmatched: false,
    changedDetails: [],
    ...overrides,
  }
}

export function buildImportResult(overrides) {
  const lists = { new: [], changed: [], unchanged: [], skipped: [], ...overrides }
  const counts = Object.entries(lists).map(([outcome, items]) => [outcome, items.length])
  return { ...lists, counts: Object.fromEntries(counts) }
}

export function buildImportSource(overrides) {
  return {
    id: randomUUID(),
    name: 'Library',
    url: 'https://library.example.com/events.ics',
    town: 'chilmark',
    venueId: null,
    venue: null,
    category: 'other',
    isRefreshing: false,
    lastRefreshedAt: null,
    lastResult: null,
    updatedAt: '2027-07-02T09:00:00-04:00',
    ...overrides,
  }
}
