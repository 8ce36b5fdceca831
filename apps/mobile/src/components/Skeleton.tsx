import { clsx } from 'clsx'
import { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

/** Pulses its `SkeletonBlock` children and reads as one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true))
  }, [opacity])

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  )
}

/** `className` sets the size and the corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('bg-muted', className)} />
}
