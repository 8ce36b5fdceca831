import { useEffect } from 'react'
import { useStore } from 'zustand'

import type { AccessibilityState } from './Services'
import { useServices } from './ServicesProvider'

const MIN_LARGE_FONT_SCALE = 1.35

export function useAccessibilityState(): AccessibilityState {
  return useStore(useServices().accessibility.store)
}

/** True when side-by-side content must stack to fit the text. */
export function useIsLargeText(): boolean {
  return useAccessibilityState().fontScale >= MIN_LARGE_FONT_SCALE
}

/** Announces `message` to the screen reader whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices()
  useEffect(() => {
    if (message) accessibility.announceMessage(message)
  }, [accessibility, message])
}
