import type { EventCategory } from '@/api/generated/types.gen'
import { joinParts } from '@/domain/textFormats'
import { type Town, TOWN_NAMES } from '@/domain/towns'

/** `town` and `category` apply to the events feed only. */
export interface FeedSelection {
  content: 'weekends' | 'events'
  town: Town | null
  category: EventCategory | null
}

interface CalendarFeed {
  path: string
  title: string
  description: string
  illustrationKey: string
}

const WEEKENDS_FEED: CalendarFeed = {
  path: '/weekends.ics',
  title: 'The island’s big weekends',
  description: 'Every fair, festival and holiday.',
  illustrationKey: 'fair',
}

const EVENT_FEED_TOPICS: Record<EventCategory | 'all', { name: string; illustrationKey: string }> =
  {
    all: { name: 'Everything', illustrationKey: 'harbor' },
    music: { name: 'Music', illustrationKey: 'lanterns' },
    art: { name: 'Art', illustrationKey: 'cliffs' },
    talk: { name: 'Talks', illustrationKey: 'books' },
    kids: { name: 'Kids’ events', illustrationKey: 'beach' },
    market: { name: 'Markets', illustrationKey: 'market' },
    other: { name: 'Other events', illustrationKey: 'street' },
  }

export function buildCalendarFeed({ content, town, category }: FeedSelection): CalendarFeed {
  if (content === 'weekends') return WEEKENDS_FEED

  const { name, illustrationKey } = EVENT_FEED_TOPICS[category ?? 'all']
  const queryString = joinParts([town && `town=${town}`, category && `category=${category}`], '&')
  return {
    path: joinParts(['/calendar.ics', queryString], '?'),
    title: town ? `${name} in ${TOWN_NAMES[town]}` : `${name} on the island`,
    description: 'Each event with its time and place.',
    illustrationKey,
  }
}
