import { DAY_NUMBER_SIZE } from '@/components/DayNumber'
import { SCREEN_MARGIN } from '@/components/screens/layout'

const MAX_DAYS_PER_PAGE = 7
/** The minimum touch target. */
const MIN_COLUMN_WIDTH = 44

interface DayStripLayout {
  daysPerPage: number
  columnWidth: number
}

/** Spaces the columns so that the first and the last circle touch the screen margins. */
export function computeDayStripLayout(paneWidth: number): DayStripLayout {
  const outerCenterDistance = paneWidth - 2 * SCREEN_MARGIN - DAY_NUMBER_SIZE
  const gapCount = Math.min(
    MAX_DAYS_PER_PAGE - 1,
    Math.floor(outerCenterDistance / MIN_COLUMN_WIDTH),
  )
  return { daysPerPage: gapCount + 1, columnWidth: outerCenterDistance / gapCount }
}
