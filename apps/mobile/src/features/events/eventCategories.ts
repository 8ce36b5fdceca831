import type { LucideIcon } from 'lucide-react-native'
import Baby from 'lucide-react-native/icons/baby'
import Mic from 'lucide-react-native/icons/mic'
import Music from 'lucide-react-native/icons/music'
import Palette from 'lucide-react-native/icons/palette'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import Sparkles from 'lucide-react-native/icons/sparkles'

import type { EventCategory } from '@/api/generated/types.gen'
import { zEventCategory } from '@/api/generated/zod.gen'

import { EVENT_CATEGORY_NAMES } from './eventCategoryNames'

export const EVENT_CATEGORY_ICONS: Record<EventCategory, LucideIcon> = {
  music: Music,
  art: Palette,
  talk: Mic,
  kids: Baby,
  market: ShoppingBasket,
  other: Sparkles,
}

export const EVENT_CATEGORY_OPTIONS = zEventCategory.options.map((category) => ({
  value: category,
  label: EVENT_CATEGORY_NAMES[category],
  icon: EVENT_CATEGORY_ICONS[category],
}))
