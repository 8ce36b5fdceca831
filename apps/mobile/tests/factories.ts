// Public API records. By default each is current on 2027-07-10.
import { randomUUID } from 'node:crypto'

const UPDATED_AT = '2027-07-02T09:00:00-04:00'

export function buildEvent({ startsAt = '2027-07-10T19:00:00-04:00', ...overrides } = {}) {
  return {
    id: randomUUID(),
    title: 'Harbor Band Concert',
    startsAt,
    endsAt: null,
    allDay: false,
    firstDate: startsAt.slice(0, 10),
    lastDate: startsAt.slice(0, 10),
    town: 'edgartown',
    place: 'Old Whaling Church',
    address: null,
    lat: null,
    lng: null,
    category: 'music',
    priceText: null,
    url: null,
    phone: null,
    description: '',
    scheduleStatus: 'scheduled',
    scheduleStatusNote: null,
    weekendId: null,
    seriesId: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  }
}

export function buildWeekend(overrides) {
  return {
    id: randomUUID(),
    title: 'Agricultural Fair',
    startDate: '2027-08-12',
    endDate: '2027-08-15',
    town: 'westTisbury',
    description: '',
    url: null,
    coverUrl: null,
    illustrationKey: 'fair',
    featured: false,
    featureOrder: 0,
    scheduleStatus: 'scheduled',
    scheduleStatusNote: null,
    sponsorId: null,
    schedule: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  }
}

export function buildScheduleItem(overrides) {
  return {
    id: randomUUID(),
    weekendId: randomUUID(),
    day: '2027-08-12',
    time: null,
    title: 'Opening parade',
    place: null,
    eventId: null,
    ...overrides,
  }
}

export function buildGuide(overrides) {
  return {
    id: randomUUID(),
    title: 'A slow day up-island',
    category: 'itinerary',
    seasons: ['summer'],
    bodyMarkdown: 'Take South Road.',
    authorName: null,
    coverUrl: null,
    illustrationKey: 'cliffs',
    places: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  }
}

export function buildGuidePlace(overrides) {
  return {
    id: randomUUID(),
    guideId: randomUUID(),
    name: 'Gay Head Light',
    town: null,
    url: null,
    phone: null,
    ...overrides,
  }
}

export function buildSponsor(overrides) {
  return {
    id: randomUUID(),
    name: 'Harbor Cycles',
    bannerUrl: 'https://example.com/banner.webp',
    linkUrl: 'https://example.com/cycles',
    activeFrom: '2027-01-01',
    activeTo: '2027-12-31',
    slot: 'events',
    ...overrides,
  }
}

export function buildVenue(overrides) {
  return {
    id: randomUUID(),
    name: 'Grange Hall',
    town: 'westTisbury',
    address: null,
    lat: null,
    lng: null,
    aliases: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  }
}

export function buildConfig(overrides) {
  return {
    maxEventDate: '2027-12-31',
    contactEmail: 'hello@tidings.example',
    publicUrl: 'https://tidings.example',
    townAliases: [{ alias: 'Menemsha', town: 'chilmark' }],
    ...overrides,
  }
}
