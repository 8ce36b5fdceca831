import { randomUUID } from 'node:crypto'

import type { EventInput, GuideInput, WeekendInput } from '@/api/generated/types.gen'
import { listDates, shiftDate } from '@/domain/dates'
import { toInstant } from '@/domain/islandTime'

import { storeEvent, storeGuide, storeWeekend } from './records'
import { getIslandDate } from './timestamps'

const DAILY_EVENTS = [
  {
    time: '10:30',
    title: 'Story Time',
    category: 'kids',
    place: 'Public Library',
    town: 'vineyardHaven',
  },
  {
    time: '16:00',
    title: 'Open Studio',
    category: 'art',
    place: 'Featherstone',
    town: 'oakBluffs',
  },
  {
    time: '19:30',
    title: 'Strings by Candlelight',
    category: 'music',
    place: 'Old Whaling Church',
    town: 'edgartown',
  },
] as const

const WEEKENDS = [
  { dayOffset: 6, title: 'Sample Harbor Days', illustrationKey: 'sailing' },
  { dayOffset: 20, title: 'Sample Lantern Weekend', illustrationKey: 'lanterns' },
]

/** Stores a few invented records around today, so that no tab is empty. */
export function storeSampleRecords(): void {
  const today = getIslandDate()
  for (const date of listDates(today, shiftDate(today, 13))) {
    for (const { time, ...event } of DAILY_EVENTS) {
      const startsAt = toInstant(date, time).toISOString()
      storeEvent(randomUUID(), {
        ...event,
        startsAt,
        url: 'https://example.com',
      } satisfies EventInput)
    }
  }
  for (const { dayOffset, ...weekend } of WEEKENDS) {
    const startDate = shiftDate(today, dayOffset)
    storeWeekend(randomUUID(), {
      ...weekend,
      startDate,
      endDate: shiftDate(startDate, 2),
      featured: true,
      schedule: [{ day: startDate, time: '18:00', title: 'Opening night' }],
    } satisfies WeekendInput)
  }
  storeGuide(randomUUID(), {
    title: 'Off the boat',
    category: 'firstVisit',
    seasons: ['winter', 'spring', 'summer', 'fall'],
    bodyMarkdown:
      '## Getting here\n\nThe ferry from Woods Hole runs all year and takes 45 minutes.',
    places: [{ name: 'Ocean Park', town: 'oakBluffs' }],
    published: true,
  } satisfies GuideInput)
}
