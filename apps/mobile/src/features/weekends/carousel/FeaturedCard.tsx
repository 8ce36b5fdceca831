import type { ReactNode } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  clamp,
  type DerivedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { Cover } from '@/components/Cover'
import { Glass } from '@/components/Glass'
import { MetadataLine } from '@/components/MetadataLine'
import { Text } from '@/components/Text'
import { formatDateRange } from '@/domain/dateFormats'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { SponsorBanner } from '@/features/sponsors/SponsorBanner'
import { useAccessibilityState } from '@/services/accessibility'

import { CountdownTag, useCountdownText } from '../CountdownTag'

const PREFERRED_HEIGHT = 410
const MAX_WINDOW_HEIGHT_RATIO = 0.58
const PRESSED_SCALE = 0.98
/** The cover's translation relative to its card over one page of scrolling. */
const PARALLAX_DISTANCE = 24

/** The minimum height of a card, which is smaller in a short window. */
export function useFeaturedCardHeight(): number {
  return Math.min(PREFERRED_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO)
}

interface ParallaxCoverProps {
  weekend: PublicWeekend
  index: number
  /** The carousel's scroll offset in pages. */
  pagePosition: DerivedValue<number>
}

export function FeaturedCard({
  weekend,
  index,
  pagePosition,
  onPress,
}: ParallaxCoverProps & { onPress: () => void }): ReactNode {
  const minHeight = useFeaturedCardHeight()
  const countdownText = useCountdownText(weekend)
  const dateText = formatDateRange(weekend.startDate, weekend.endDate)
  const townName = weekend.town && TOWN_NAMES[weekend.town]

  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  // The picture and the caption are separate pressables, so that the sponsor link is inside neither.
  const pressHandlers = {
    onPress,
    onPressIn: () => scale.set(withTiming(PRESSED_SCALE)),
    onPressOut: () => scale.set(withTiming(1)),
  }

  return (
    <Animated.View style={[{ flexGrow: 1, minHeight }, scaleStyle]}>
      <View className="grow overflow-hidden rounded-hero bg-muted">
        <ParallaxCover weekend={weekend} index={index} pagePosition={pagePosition} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          {...pressHandlers}
          className="min-h-40 grow pl-3 pr-16 pt-[18px]"
        >
          <CountdownTag weekend={weekend} variant="overPicture" />
        </Pressable>
        <Glass borderRadius={24} className="mx-2 mb-2">
          <Pressable
            role="button"
            aria-label={joinParts(
              [`Featured: ${weekend.title}`, countdownText, dateText, townName],
              ', ',
            )}
            {...pressHandlers}
            className="px-4 pb-3.5 pt-3"
          >
            <Text variant="heroTitle" numberOfLines={3}>
              {weekend.title}
            </Text>
            <MetadataLine parts={[dateText, townName]} variant="note" color="body-foreground" />
          </Pressable>
          <SponsorBanner
            slot="weekends"
            sponsorId={weekend.sponsorId}
            index={index}
            className="mx-4 -mt-2 mb-3"
          />
        </Glass>
      </View>
    </Animated.View>
  )
}

function ParallaxCover({ weekend, index, pagePosition }: ParallaxCoverProps): ReactNode {
  const distance = useAccessibilityState().isReduceMotionEnabled ? 0 : PARALLAX_DISTANCE
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(pagePosition.get() - index, -1, 1) * distance }],
  }))
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { left: -distance, right: -distance }, animatedStyle]}
    >
      <Cover source={weekend} />
    </Animated.View>
  )
}
