import type { GuideCategory } from '@/api/generated/types.gen'
import { zGuideCategory } from '@/api/generated/zod.gen'

export const GUIDE_CATEGORY_NAMES: Record<GuideCategory, string> = {
  firstVisit: 'First visit',
  itinerary: 'Itineraries',
  wedding: 'Weddings',
  kids: 'Kids',
  rainyDay: 'Rainy day',
}

export const GUIDE_CATEGORY_OPTIONS = zGuideCategory.options.map((category) => ({
  value: category,
  label: GUIDE_CATEGORY_NAMES[category],
}))
