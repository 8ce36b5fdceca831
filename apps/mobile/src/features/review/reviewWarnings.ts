import type { LucideIcon } from 'lucide-react-native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import Copy from 'lucide-react-native/icons/copy'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Repeat from 'lucide-react-native/icons/repeat'

import { formatCount } from '@/domain/textFormats'

import { hasProjectedDates, type ReviewItem } from './reviewItem'

const CANCELLATION_MESSAGES = {
  canceled: 'Canceled at its source.\nApproving marks it Canceled.',
  removed: 'No longer in its source.\nApproving marks it Canceled.',
}

interface ReviewWarning {
  icon: LucideIcon
  message: string
  variant?: 'destructive'
}

/** What the editor should check before approving `item`. */
export function listWarnings(item: ReviewItem): ReviewWarning[] {
  const warnings: ReviewWarning[] = []
  if (item.kind === 'sourceUpdate' && item.change !== 'changed') {
    const message = CANCELLATION_MESSAGES[item.change]
    warnings.push({ icon: CalendarX, message, variant: 'destructive' })
  }
  if (hasProjectedDates(item)) {
    warnings.push({ icon: CalendarClock, message: 'Projected dates. Please check.' })
  }
  if (item.possibleDuplicate) {
    const message = `Looks like “${item.possibleDuplicate.title}”, already listed`
    warnings.push({ icon: Copy, message })
  }
  if (item.isLocationUnmatched) {
    warnings.push({ icon: MapPinOff, message: 'Unknown place. Check the town.' })
  }
  if (item.kind === 'series' && item.exceptions.length > 0) {
    const message = `${formatCount(item.exceptions.length, 'date differs', 'dates differ')} from the rest`
    warnings.push({ icon: Repeat, message })
  }
  return warnings
}
