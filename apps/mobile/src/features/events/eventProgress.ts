import type { PublicEvent } from '@/api/generated/types.gen'

/** `now` is in epoch milliseconds. Without `endsAt`, an event is not known to have ended. */
export function hasEventEnded({ endsAt }: Pick<PublicEvent, 'endsAt'>, now: number): boolean {
  return endsAt !== null && Date.parse(endsAt) <= now
}
