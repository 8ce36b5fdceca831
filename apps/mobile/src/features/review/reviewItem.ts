// Accessors that cover every kind of review item.
import type { Href } from 'expo-router'

import type {
  EditorEvent,
  EditorWeekend,
  ReviewItemReference,
  ReviewQueue,
} from '@/api/generated/types.gen'
import { type IslandDateTime, splitTimestamp } from '@/domain/islandTime'

export type ReviewItem = ReviewQueue[number]

/** For a series, its first pending event. For a source update, the event as it is listed. */
export function getRecord(item: ReviewItem): EditorEvent | EditorWeekend {
  return item.kind === 'weekend' ? item.weekend : item.event
}

export function getStart(item: ReviewItem): IslandDateTime {
  if (item.kind === 'weekend') return { date: item.weekend.startDate, time: '00:00' }
  return splitTimestamp(item.event.startsAt)
}

export function hasProjectedDates(item: ReviewItem): boolean {
  return item.kind === 'weekend' && item.weekend.hasProjectedDates
}

export function getEditHref(item: ReviewItem): Href {
  if (item.kind === 'weekend') return `/editor/weekends/${item.weekend.id}`
  if (item.kind === 'series') return `/editor/series/${item.id}`
  return `/editor/events/${item.event.id}`
}

/** Reduces an item or a decision to the fields that a batch request takes. */
export function toReference({ id, updatedAt }: ReviewItemReference): ReviewItemReference {
  return { id, updatedAt }
}
