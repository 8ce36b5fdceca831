import type { SponsorSlot } from '@/api/generated/types.gen'
import { zSponsorSlot } from '@/api/generated/zod.gen'

export const SPONSOR_SLOT_NAMES: Record<SponsorSlot, string> = {
  weekends: 'Weekends',
  events: 'Events',
  guides: 'Guides',
}

export const SPONSOR_SLOT_OPTIONS = zSponsorSlot.options.map((slot) => ({
  value: slot,
  label: SPONSOR_SLOT_NAMES[slot],
}))
