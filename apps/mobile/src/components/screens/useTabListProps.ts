import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { type RefObject, useRef } from 'react'

import { usePullToRefresh } from '../usePullToRefresh'
import { useFloatingBarClearance } from './layout'

interface TabListProps<Item> extends Partial<FlashListProps<Item>> {
  ref: RefObject<FlashListRef<Item> | null>
}

/** Makes a tab's `FlashList` clear the tab bar, refresh on pull and scroll to the top on a tab press. */
export function useTabListProps<Item>(): TabListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null)
  const refreshControl = usePullToRefresh()
  const paddingBottom = useFloatingBarClearance()
  useScrollToTop(ref)
  return {
    ref,
    tabIndex: 0,
    refreshControl,
    contentContainerStyle: { flexGrow: 1, paddingBottom },
    maintainVisibleContentPosition: { disabled: true },
  }
}
