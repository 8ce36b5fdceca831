import { clsx } from 'clsx'
import type { Href } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useIsLargeText } from '@/services/accessibility'

import { OfflineBar } from '../OfflineBar'
import { Text } from '../Text'
import { BackButton } from './BackButton'
import { useIsWideWindow, useTopInset } from './layout'
import { useIsDetailPane } from './SplitView'

export interface ScreenProps {
  title: string
  /** The destination of Back when there is no history. */
  parentHref: Href
  /** Replaces the default navigation of Back. */
  onBack?: () => void
  /** Buttons at the top trailing corner. */
  actions?: ReactNode
  /** Buttons in a floating bar at the bottom. */
  footer?: ReactNode
}

interface TopBarProps extends Omit<ScreenProps, 'footer'> {
  /** Once the screen's heading has scrolled away, the bar is opaque and shows the title. */
  isScrolled: boolean
  /** A form has a Close button, and the bar's title is its only heading. */
  isForm?: boolean
}

export function TopBar({
  title,
  parentHref,
  onBack,
  actions,
  isScrolled,
  isForm = false,
}: TopBarProps): ReactNode {
  const paddingTop = useTopInset()
  const isDetailPane = useIsDetailPane()
  const isLargeText = useIsLargeText()
  // Equal sides center the title. A percentage leaves it room in a narrow list pane.
  const sideClasses = useIsWideWindow() ? 'min-w-[20%]' : 'min-w-11'
  return (
    <View pointerEvents="box-none" style={{ paddingTop }}>
      {isScrolled && (
        <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
          <View className="flex-1 border-b border-border bg-background" />
        </Animated.View>
      )}
      {!isDetailPane && <OfflineBar />}
      <View pointerEvents="box-none" className="min-h-[52px] flex-row items-center gap-3 px-4 pb-2">
        <View className={clsx(sideClasses, 'items-start')}>
          {!isDetailPane && <BackButton parentHref={parentHref} isForm={isForm} onBack={onBack} />}
        </View>
        <View pointerEvents="none" className="flex-1">
          {isForm && (
            <Text role="heading" variant="bodyStrong" className="text-center">
              {title}
            </Text>
          )}
          {!isForm && isScrolled && (
            <Text
              aria-hidden
              variant={isLargeText ? 'tag' : 'bodyStrong'}
              numberOfLines={1}
              className="text-center"
            >
              {title}
            </Text>
          )}
        </View>
        <View className={clsx(sideClasses, 'flex-row justify-end gap-2')}>{actions}</View>
      </View>
    </View>
  )
}
