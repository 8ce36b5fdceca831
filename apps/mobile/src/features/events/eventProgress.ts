import type { PublicEvent } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'

/** `now` is in epoch milliseconds. Without `endsAt`, an event is not known to have ended. */
export function hasEventEnded({ endsAt }: Pick<PublicEvent, 'endsAt'>, now: number): boolean {
  return endsAt !== null && Date.parse(endsAt) <= now
}

/** Like `hasEventEnded`, except that an event without `endsAt` ends with its `lastDate`. */
export function isEventPast(
  event: Pick<PublicEvent, 'endsAt' | 'lastDate'>,
  now: number,
  today: IsoDate,
): boolean {
  return event.endsAt === null ? event.lastDate < today : hasEventEnded(event, now)
}
