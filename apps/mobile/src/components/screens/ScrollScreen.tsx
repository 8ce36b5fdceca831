import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { ContentColumn } from './ContentColumn'
import { useFloatingBarClearance } from './layout'
import { HEADING_SCROLL_THRESHOLD, ScreenFrame } from './ScreenFrame'
import { type HeadedScreenProps, ScreenHeading } from './ScreenHeading'
import { useScrollThreshold } from './useScrollThreshold'

/** A stack screen or detail pane with a heading and a short, scrolling column of content. */
export function ScrollScreen({
  children,
  ...screenProps
}: PropsWithChildren<HeadedScreenProps>): ReactNode {
  const [isScrolled, handleScroll] = useScrollThreshold(HEADING_SCROLL_THRESHOLD)
  const paddingBottom = useFloatingBarClearance()
  return (
    <ScreenFrame {...screenProps} isScrolled={isScrolled}>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={32}
      >
        <ContentColumn className="grow gap-3" style={{ paddingBottom }}>
          <ScreenHeading {...screenProps} />
          {children}
        </ContentColumn>
      </ScrollView>
    </ScreenFrame>
  )
}
