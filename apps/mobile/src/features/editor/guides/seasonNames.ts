import type { Season } from '@/api/generated/types.gen'
import { zSeason } from '@/api/generated/zod.gen'

export const SEASON_NAMES: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  fall: 'Fall',
  winter: 'Winter',
}

export const SEASON_OPTIONS = zSeason.options.map((season) => ({
  value: season,
  label: SEASON_NAMES[season],
}))
