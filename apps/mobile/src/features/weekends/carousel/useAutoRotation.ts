import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { AppState } from 'react-native'

import { useAccessibilityState } from '@/services/accessibility'

const ROTATION_INTERVAL_MS = 6000

interface AutoRotationOptions {
  pageCount: number
  isInViewport: boolean
  onRotate: () => void
}

interface AutoRotation {
  /** False if the carousel never rotates, whatever `isPaused` is. */
  isEnabled: boolean
  isPaused: boolean
  setIsPaused: (isPaused: boolean) => void
}

/** Calls `onRotate` at each interval while the carousel is on screen. A pause ends on refocus. */
export function useAutoRotation({
  pageCount,
  isInViewport,
  onRotate,
}: AutoRotationOptions): AutoRotation {
  const { isScreenReaderEnabled, isReduceMotionEnabled } = useAccessibilityState()
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()
  const [isPaused, setIsPaused] = useState(false)
  useFocusEffect(useCallback(() => setIsPaused(false), []))

  const isEnabled = pageCount > 1 && !isScreenReaderEnabled && !isReduceMotionEnabled
  const isOnScreen = isInViewport && isFocused && isAppActive
  const isRotating = isEnabled && isOnScreen && !isPaused

  const handleInterval = useEffectEvent(onRotate)
  useEffect(() => {
    if (!isRotating) return
    const intervalId = setInterval(() => handleInterval(), ROTATION_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isRotating])

  return { isEnabled, isPaused, setIsPaused }
}

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    )
    return () => subscription.remove()
  }, [])
  return isActive
}
