import type { PublicSponsor, SponsorSlot } from '@/api/generated/types.gen'
import { countDaysBetween, type IsoDate } from '@/domain/dates'

export interface SponsorPlacement {
  slot: SponsorSlot
  /** Takes precedence over the sponsors of `slot` while it is active. */
  sponsorId?: string | null
  /** Distinguishes several banners of one slot on the same screen. */
  index?: number
}

/** Selects an active sponsor. The sponsors of one slot rotate daily. */
export function selectSponsor(
  sponsors: PublicSponsor[],
  { slot, sponsorId, index = 0 }: SponsorPlacement,
  today: IsoDate,
): PublicSponsor | undefined {
  // A cached sponsor may have expired since it was fetched.
  const activeSponsors = sponsors.filter(
    ({ activeFrom, activeTo }) => activeFrom <= today && today <= activeTo,
  )
  const slotSponsors = activeSponsors.filter((sponsor) => sponsor.slot === slot)
  const rotationIndex = countDaysBetween('1970-01-01', today) + index
  return (
    activeSponsors.find((sponsor) => sponsor.id === sponsorId) ??
    slotSponsors[rotationIndex % slotSponsors.length]
  )
}
