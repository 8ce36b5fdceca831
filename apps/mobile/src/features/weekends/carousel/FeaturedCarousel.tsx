import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { type ReactNode, useState } from 'react'
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedRef, useDerivedValue, useScrollOffset } from 'react-native-reanimated'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { IsOverPictureContext } from '@/components/Glass'
import { IconButton } from '@/components/IconButton'
import { SCREEN_MARGIN, useListPaneWidth } from '@/components/screens/layout'
import { useAccessibilityState } from '@/services/accessibility'

import { FeaturedCard } from './FeaturedCard'
import { PageIndicator } from './PageIndicator'
import { useAutoRotation } from './useAutoRotation'

/** The visible width of the next card. */
const PEEK_WIDTH = 20

interface FeaturedCarouselProps {
  weekends: PublicWeekend[]
  isInViewport: boolean
  onSelect: (weekendId: string) => void
}

export function FeaturedCarousel({
  weekends,
  isInViewport,
  onSelect,
}: FeaturedCarouselProps): ReactNode {
  const pageCount = weekends.length
  // A page is a card and the margin before it.
  const trailingWidth = SCREEN_MARGIN + (pageCount > 1 ? PEEK_WIDTH : 0)
  const pageWidth = useListPaneWidth() - trailingWidth

  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const scrollOffset = useScrollOffset(scrollViewRef)
  const pagePosition = useDerivedValue(() => scrollOffset.value / pageWidth)
  const [requestedIndex, setRequestedIndex] = useState(0)
  // A refresh can remove cards.
  const pageIndex = Math.min(requestedIndex, pageCount - 1)

  const { isScreenReaderEnabled, isReduceMotionEnabled } = useAccessibilityState()
  const rotation = useAutoRotation({ pageCount, isInViewport, onRotate: () => shiftPage(1) })

  function shiftPage(step: number): void {
    const nextIndex = (pageIndex + step + pageCount) % pageCount
    const animated = !isScreenReaderEnabled && !isReduceMotionEnabled
    setRequestedIndex(nextIndex)
    scrollViewRef.current?.scrollTo({ x: nextIndex * pageWidth, animated })
  }

  /** Keeps the current card in place when a window resize changes `pageWidth`. */
  function alignCurrentPage(): void {
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false })
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setRequestedIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / pageWidth)))
  }

  // The gesture begins on touch-down and is never activated, so it cancels no scroll or press.
  const touchGesture = Gesture.Pan()
    .manualActivation(true)
    .withTestId('carouselTouch')
    .runOnJS(true)
    .onBegin(() => rotation.setIsPaused(true))

  return (
    <View>
      <GestureDetector gesture={touchGesture} touchAction="auto">
        <View collapsable={false}>
          <Animated.ScrollView
            ref={scrollViewRef}
            horizontal
            // Only for a platform without snapToInterval, which overrides it on iOS and Android.
            pagingEnabled
            snapToInterval={pageWidth}
            disableIntervalMomentum
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            scrollsToTop={false}
            onScroll={handleScroll}
            onContentSizeChange={alignCurrentPage}
            contentContainerStyle={{ paddingRight: trailingWidth }}
          >
            {weekends.map((weekend, index) => (
              <View key={weekend.id} className="grow pl-4" style={{ width: pageWidth }}>
                <FeaturedCard
                  weekend={weekend}
                  index={index}
                  pagePosition={pagePosition}
                  onPress={() => onSelect(weekend.id)}
                />
              </View>
            ))}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      {/* Outside the gesture detector, which would otherwise turn a press on Pause into Play. */}
      {rotation.isEnabled && (
        <View className="absolute top-3 pr-3" style={{ right: trailingWidth }}>
          <IsOverPictureContext value>
            <IconButton
              icon={rotation.isPaused ? Play : Pause}
              accessibilityLabel={rotation.isPaused ? 'Play' : 'Pause'}
              onPress={() => rotation.setIsPaused(!rotation.isPaused)}
            />
          </IsOverPictureContext>
        </View>
      )}
      {pageCount > 1 && (
        <PageIndicator
          titles={weekends.map((weekend) => weekend.title)}
          pageIndex={pageIndex}
          pagePosition={pagePosition}
          onShift={shiftPage}
        />
      )}
    </View>
  )
}
