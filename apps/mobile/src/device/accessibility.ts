import { AccessibilityInfo, Dimensions } from 'react-native'
import { createStore } from 'zustand'

import type { AccessibilityService, AccessibilityState } from '@/services/Services'

export function createAccessibilityService(): AccessibilityService {
  const store = createStore<AccessibilityState>(() => ({
    isScreenReaderEnabled: false,
    isReduceMotionEnabled: false,
    fontScale: Dimensions.get('window').fontScale,
  }))
  const setScreenReader = (isScreenReaderEnabled: boolean): void =>
    store.setState({ isScreenReaderEnabled })
  const setReduceMotion = (isReduceMotionEnabled: boolean): void =>
    store.setState({ isReduceMotionEnabled })

  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader)
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion)
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader)
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion)
  Dimensions.addEventListener('change', ({ window }) =>
    store.setState({ fontScale: window.fontScale }),
  )

  return {
    store,
    // Without `queue`, VoiceOver interrupts its current speech.
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  }
}
