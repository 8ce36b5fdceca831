import { useIsLargeText } from '@/services/accessibility'

import { useScreenWidth } from './SplitView'

const MIN_TWO_COLUMN_WIDTH = 680

/** True if the enclosing screen or detail pane fits two columns of content. */
export function useIsTwoColumnLayout(): boolean {
  const isLargeText = useIsLargeText()
  return useScreenWidth() >= MIN_TWO_COLUMN_WIDTH && !isLargeText
}
