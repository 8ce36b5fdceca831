import type { ReactNode } from 'react'
import { type AccessibilityActionEvent, View } from 'react-native'
import Animated, { type DerivedValue, interpolate, useAnimatedStyle } from 'react-native-reanimated'

const DOT_WIDTH = 6
const CURRENT_DOT_WIDTH = 20

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next weekend' },
  { name: 'decrement', label: 'Previous weekend' },
]

interface PageIndicatorProps {
  titles: string[]
  pageIndex: number
  /** The scroll offset in pages, which is fractional during a scroll. */
  pagePosition: DerivedValue<number>
  onShift: (step: number) => void
}

/** The carousel's dots. For a screen reader, an adjustable control that changes the page. */
export function PageIndicator({
  titles,
  pageIndex,
  pagePosition,
  onShift,
}: PageIndicatorProps): ReactNode {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onShift(1)
    if (nativeEvent.actionName === 'decrement') onShift(-1)
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Featured weekends"
      aria-valuemin={1}
      aria-valuemax={titles.length}
      aria-valuenow={pageIndex + 1}
      aria-valuetext={`${titles[pageIndex]}, ${pageIndex + 1} of ${titles.length}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      className="flex-row flex-wrap justify-center gap-1.5 px-4 pt-3"
    >
      {titles.map((_title, index) => (
        <Dot key={index} index={index} pagePosition={pagePosition} />
      ))}
    </View>
  )
}

function Dot({
  index,
  pagePosition,
}: Pick<PageIndicatorProps, 'pagePosition'> & { index: number }): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(pagePosition.get() - index))
    return {
      width: interpolate(distance, [0, 1], [CURRENT_DOT_WIDTH, DOT_WIDTH]),
      opacity: interpolate(distance, [0, 1], [1, 0.3]),
    }
  })
  return (
    <Animated.View style={animatedStyle}>
      <View className="h-1.5 rounded-full bg-foreground" />
    </Animated.View>
  )
}
