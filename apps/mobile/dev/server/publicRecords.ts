// Parsing with a public schema removes the editor-only fields.
import type {
  PublicEvent,
  PublicGuide,
  PublicSponsor,
  PublicWeekend,
} from '@/api/generated/types.gen'
import {
  zPublicEventList,
  zPublicGuideList,
  zPublicSponsorList,
  zPublicWeekendList,
} from '@/api/generated/zod.gen'

import { database } from './database'
import { getIslandDate } from './timestamps'

export const MAX_EVENT_DATE = '2027-12-31'

export function listPublicEvents(): PublicEvent[] {
  const events = [...database.events.values()].filter(({ status }) => status === 'approved')
  return zPublicEventList.parse(events).sort((a, b) => a.startsAt.localeCompare(b.startsAt))
}

export function listPublicWeekends(): PublicWeekend[] {
  const weekends = [...database.weekends.values()].filter(
    ({ status, endDate }) => status === 'approved' && endDate >= getIslandDate(),
  )
  return zPublicWeekendList.parse(weekends).sort((a, b) => a.startDate.localeCompare(b.startDate))
}

export function listPublicGuides(): PublicGuide[] {
  return zPublicGuideList.parse([...database.guides.values()].filter(({ published }) => published))
}

export function listActiveSponsors(): PublicSponsor[] {
  const today = getIslandDate()
  return zPublicSponsorList.parse(
    [...database.sponsors.values()].filter(
      ({ activeFrom, activeTo }) => activeFrom <= today && today <= activeTo,
    ),
  )
}
