// Props of the fields that the file form and the source form share.
import { TOWN_OPTIONS } from '@/domain/towns'
import { EVENT_CATEGORY_OPTIONS } from '@/features/events/eventCategories'

export const DEFAULT_TOWN_FIELD = {
  name: 'town',
  label: 'Default town',
  hint: 'For events whose place we don’t recognize.',
  options: TOWN_OPTIONS,
} as const

export const DEFAULT_CATEGORY_FIELD = {
  name: 'category',
  label: 'Default kind',
  hint: 'For events that don’t name one.',
  options: EVENT_CATEGORY_OPTIONS,
} as const
