import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { ActionBar } from '../FloatingBar'
import { useTopInset } from './layout'
import { useIsDetailPane } from './SplitView'
import { type ScreenProps, TopBar } from './TopBar'

/** The scroll offset at which a screen's heading is behind the top bar. */
export const HEADING_SCROLL_THRESHOLD = 40

interface ScreenFrameProps extends ScreenProps, PropsWithChildren {
  isScrolled: boolean
  isForm?: boolean
}

/** The fixed bars around the scrolling content of a stack screen or a detail pane. */
export function ScreenFrame({ footer, children, ...topBarProps }: ScreenFrameProps): ReactNode {
  const topInset = useTopInset()
  const isDetailPane = useIsDetailPane()
  return (
    <View className="flex-1 bg-background">
      {isDetailPane ? <View style={{ height: topInset }} /> : <TopBar {...topBarProps} />}
      {children}
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  )
}
