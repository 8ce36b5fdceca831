import { LinearGradient } from 'expo-linear-gradient'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { COLORS } from '@/theme/colors'

import { Cover, type CoverSource } from '../Cover'
import { ActionBar } from '../FloatingBar'
import { IsOverPictureContext } from '../Glass'
import { ContentColumn } from './ContentColumn'
import { useFloatingBarClearance, useTopInset } from './layout'
import { useIsDetailPane, useScreenWidth } from './SplitView'
import { type ScreenProps, TopBar } from './TopBar'
import { useScrollThreshold } from './useScrollThreshold'

const CONTENT_OVERLAP = 30
const TOP_BAR_HEIGHT = 52
const COVER_ASPECT_RATIO = 1.18
const MAX_COVER_HEIGHT = 560
/** Keeps the heading visible in landscape. */
const MAX_COVER_WINDOW_FRACTION = 0.6
/** In a wider screen, a full-bleed cover would crop its subject. */
const MAX_FULL_BLEED_WIDTH = 1000

interface CoverScreenProps extends ScreenProps, PropsWithChildren {
  cover: CoverSource
}

/** A stack screen or detail pane under a picture. `children` includes the heading. */
export function CoverScreen({
  cover,
  footer,
  children,
  ...topBarProps
}: CoverScreenProps): ReactNode {
  const coverHeight = useCoverHeight()
  const topInset = useTopInset()
  const paddingBottom = useFloatingBarClearance()
  const isFocused = useIsFocused()
  const isCoverInset = useScreenWidth() > MAX_FULL_BLEED_WIDTH
  const isCoverUnderStatusBar = !useIsDetailPane() && !isCoverInset
  const [isScrolled, handleScroll] = useScrollThreshold(
    coverHeight - CONTENT_OVERLAP - TOP_BAR_HEIGHT - topInset,
  )

  return (
    <View className="flex-1 bg-background">
      {isFocused && isCoverUnderStatusBar && !isScrolled && <StatusBar style="light" />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <IsOverPictureContext value={!isScrolled && !isCoverInset}>
          <TopBar {...topBarProps} isScrolled={isScrolled} />
        </IsOverPictureContext>
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={32}
      >
        {isCoverInset ? (
          <ContentColumn
            style={{ height: coverHeight, paddingTop: topInset, paddingBottom: CONTENT_OVERLAP }}
          >
            <View className="flex-1 overflow-hidden rounded-hero bg-muted">
              <Cover source={cover} />
            </View>
          </ContentColumn>
        ) : (
          <View className="bg-muted" style={{ height: coverHeight }}>
            <Cover source={cover} />
            {/* Keeps the light status bar legible over a pale picture, in both schemes. */}
            {isCoverUnderStatusBar && (
              <LinearGradient
                colors={[COLORS.light.scrim, 'transparent']}
                style={{ height: topInset + TOP_BAR_HEIGHT }}
              />
            )}
          </View>
        )}
        <View
          className="rounded-t-hero bg-background pt-5"
          style={{ marginTop: -CONTENT_OVERLAP, paddingBottom }}
        >
          <ContentColumn className="gap-3">{children}</ContentColumn>
        </View>
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  )
}

function useCoverHeight(): number {
  const preferredHeight = Math.min(useScreenWidth() / COVER_ASPECT_RATIO, MAX_COVER_HEIGHT)
  return Math.min(preferredHeight, useWindowDimensions().height * MAX_COVER_WINDOW_FRACTION)
}
