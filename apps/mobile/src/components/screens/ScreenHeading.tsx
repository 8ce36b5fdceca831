import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ScreenTitle } from './ScreenTitle'
import { useIsDetailPane } from './SplitView'
import type { ScreenProps } from './TopBar'

export interface HeadedScreenProps extends ScreenProps {
  subtitle?: string
  /** Replaces the default heading, which shows `title` and `subtitle`. */
  heading?: ReactNode
}

/** The scrolling heading of a screen. A detail pane has no top bar, so its actions appear here. */
export function ScreenHeading({ title, subtitle, heading, actions }: HeadedScreenProps): ReactNode {
  const isDetailPane = useIsDetailPane()
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1">{heading ?? <ScreenTitle title={title} subtitle={subtitle} />}</View>
      {isDetailPane && actions && <View className="flex-row gap-2 pt-1">{actions}</View>}
    </View>
  )
}
