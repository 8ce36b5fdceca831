// Screen geometry, in points.
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAccessibilityState } from '@/services/accessibility'

const MIN_WIDE_WINDOW_WIDTH = 768
const MIN_LARGE_TABLET_WIDTH = 1000
const MIN_REGULAR_LIST_WIDTH = 350
/** The height of a floating bar plus the gap above it, at the default text size. */
const FLOATING_BAR_EXTENT = 84

export const SCREEN_MARGIN = 16

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH
}

export function useSafeAreaWidth(): number {
  const insets = useSafeAreaInsets()
  return useWindowDimensions().width - insets.left - insets.right
}

/** The width of the list pane of a split view: the whole safe area if the window is narrow. */
export function useListPaneWidth(): number {
  const { width } = useWindowDimensions()
  const safeAreaWidth = useSafeAreaWidth()
  if (width < MIN_WIDE_WINDOW_WIDTH) return safeAreaWidth
  return width < MIN_LARGE_TABLET_WIDTH ? 320 : 400
}

/** True on a small phone and in the list pane of a narrow tablet. */
export function useIsCompactList(): boolean {
  return useListPaneWidth() < MIN_REGULAR_LIST_WIDTH
}

export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, 8) + 8
}

/** The distance from the bottom of the window to a floating bar. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 16)
}

/** The bottom padding with which scrolling content clears a floating bar. */
export function useFloatingBarClearance(): number {
  const { fontScale } = useAccessibilityState()
  return useFloatingBarOffset() + FLOATING_BAR_EXTENT * Math.max(fontScale, 1)
}
