import { useState } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

/** Tracks whether the vertical scroll offset exceeds `threshold`. */
export function useScrollThreshold(
  threshold: number,
): [isExceeded: boolean, handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void] {
  const [isExceeded, setIsExceeded] = useState(false)
  return [isExceeded, (event) => setIsExceeded(event.nativeEvent.contentOffset.y > threshold)]
}
