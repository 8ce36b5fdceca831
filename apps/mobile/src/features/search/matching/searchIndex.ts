// Precomputes everything about a record that does not depend on the query or the current time.
import type { PublicEvent, PublicGuide, PublicWeekend, TownAlias } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'
import { splitTimestamp } from '@/domain/islandTime'
import type { Town } from '@/domain/towns'
import type { Calendar } from '@/features/events/CalendarProvider'
import { EVENT_CATEGORY_NAMES } from '@/features/events/eventCategoryNames'
import { GUIDE_CATEGORY_NAMES } from '@/features/guides/guideCategories'

import { isFreePrice } from './isFreePrice'
import { listLocalities, type Locality } from './localities'
import { createSearchText, type SearchText } from './searchText'

const EVENING_START_TIME = '17:00'
/** An event that starts before the evening counts as an evening event if it ends after this. */
const MAX_DAYTIME_END_TIME = '18:00'
const URL_PATTERN = /https?:\/\/[^\s)]+/g

export type SearchResult =
  | { kind: 'event'; record: PublicEvent }
  | { kind: 'weekend'; record: PublicWeekend }
  | { kind: 'guide'; record: PublicGuide }

interface EntryTiming {
  firstDate: IsoDate
  lastDate: IsoDate
  /** In epoch milliseconds. If null, the entry lasts through `lastDate`. */
  endTime: number | null
  isEvening: boolean
}

export interface IndexEntry {
  result: SearchResult
  text: SearchText
  town: Town | null
  /** Null for a guide. */
  timing: EntryTiming | null
  isFree: boolean
}

export interface SearchContent {
  calendar: Calendar
  weekends?: PublicWeekend[]
  guides?: PublicGuide[]
  townAliases?: TownAlias[]
}

export interface SearchIndex {
  /** Events and weekends are in date order. */
  entriesByKind: Record<SearchResult['kind'], IndexEntry[]>
  localities: Locality[]
}

const entriesByEvent = new WeakMap<PublicEvent, IndexEntry>()

/** Nearly all of the cost is in `indexEvent`, which a caller can run ahead in small batches. */
export function buildSearchIndex({
  calendar,
  weekends = [],
  guides = [],
  townAliases = [],
}: SearchContent): SearchIndex {
  return {
    entriesByKind: {
      event: listDistinctEvents(calendar).map(indexEvent),
      weekend: weekends.map(createWeekendEntry),
      guide: guides.map(createGuideEntry),
    },
    localities: listLocalities(townAliases),
  }
}

/** The result is computed once per event object. */
export function indexEvent(event: PublicEvent): IndexEntry {
  const cachedEntry = entriesByEvent.get(event)
  if (cachedEntry) return cachedEntry
  const entry = createEventEntry(event)
  entriesByEvent.set(event, entry)
  return entry
}

/** A multi-day event is in each of its months. */
function listDistinctEvents(calendar: Calendar): PublicEvent[] {
  const eventsById = new Map<string, PublicEvent>()
  for (const { events } of calendar) {
    for (const event of events) eventsById.set(event.id, event)
  }
  return [...eventsById.values()]
}

function createEventEntry(event: PublicEvent): IndexEntry {
  const isFree = isFreePrice(event.priceText)
  return {
    result: { kind: 'event', record: event },
    text: createSearchText(
      event.title,
      [event.place, EVENT_CATEGORY_NAMES[event.category], isFree && 'free'],
      [event.address, removeUrls(event.description)],
    ),
    town: event.town,
    timing: {
      firstDate: event.firstDate,
      lastDate: event.lastDate,
      endTime: event.endsAt === null ? null : Date.parse(event.endsAt),
      isEvening: isEveningEvent(event),
    },
    isFree,
  }
}

function createWeekendEntry(weekend: PublicWeekend): IndexEntry {
  const scheduleTexts = weekend.schedule.flatMap((item) => [item.title, item.place])
  return {
    result: { kind: 'weekend', record: weekend },
    text: createSearchText(weekend.title, [], [removeUrls(weekend.description), ...scheduleTexts]),
    town: weekend.town,
    // A weekend has no hours, so it covers the evening of each of its dates.
    timing: {
      firstDate: weekend.startDate,
      lastDate: weekend.endDate,
      endTime: null,
      isEvening: true,
    },
    isFree: false,
  }
}

function createGuideEntry(guide: PublicGuide): IndexEntry {
  return {
    result: { kind: 'guide', record: guide },
    text: createSearchText(
      guide.title,
      [GUIDE_CATEGORY_NAMES[guide.category]],
      [removeUrls(guide.bodyMarkdown), ...guide.places.map((place) => place.name)],
    ),
    town: null,
    timing: null,
    isFree: false,
  }
}

function isEveningEvent({ allDay, startsAt, endsAt, firstDate, lastDate }: PublicEvent): boolean {
  if (allDay) return false
  if (splitTimestamp(startsAt).time >= EVENING_START_TIME) return true
  if (endsAt === null || firstDate !== lastDate) return false
  const end = splitTimestamp(endsAt)
  return end.date > firstDate || end.time > MAX_DAYTIME_END_TIME
}

function removeUrls(text: string): string {
  return text.replace(URL_PATTERN, '')
}
