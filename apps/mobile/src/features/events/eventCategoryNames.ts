// Separate from the icons, so that code without React Native can import the names.
import type { EventCategory } from '@/api/generated/types.gen'

export const EVENT_CATEGORY_NAMES: Record<EventCategory, string> = {
  music: 'Music',
  art: 'Art',
  talk: 'Talks',
  kids: 'Kids',
  market: 'Markets',
  other: 'Other',
}
