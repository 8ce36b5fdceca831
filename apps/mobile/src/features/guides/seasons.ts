import type { PublicGuide, Season } from '@/api/generated/types.gen'
import type { IsoDate } from '@/domain/dates'

export function getSeason(date: IsoDate): Season {
  const monthNumber = Number(date.slice(5, 7))
  if (monthNumber === 12 || monthNumber <= 2) return 'winter'
  if (monthNumber <= 5) return 'spring'
  if (monthNumber <= 8) return 'summer'
  return 'fall'
}

export function isInSeason(guide: PublicGuide, today: IsoDate): boolean {
  return guide.seasons.includes(getSeason(today))
}

/** In-season guides first; within each group, the most recently updated first. */
export function sortGuidesBySeason(guides: PublicGuide[], today: IsoDate): PublicGuide[] {
  return [...guides].sort(
    (a, b) =>
      Number(isInSeason(b, today)) - Number(isInSeason(a, today)) ||
      Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  )
}
