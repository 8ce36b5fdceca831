import { clsx } from 'clsx'
import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react'
import { View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'

import { ContentColumn } from './ContentColumn'
import { SCREEN_MARGIN, useFloatingBarClearance } from './layout'
import { ScreenFrame } from './ScreenFrame'
import { ScreenHeading } from './ScreenHeading'
import { useIsDetailPane } from './SplitView'
import type { ScreenProps } from './TopBar'
import { useScrollThreshold } from './useScrollThreshold'

/** Space kept between the caret and the keyboard, so that the field's error stays visible. */
const KEYBOARD_OFFSET = 72

export const ScrollToFieldContext = createContext<((field: View | null) => void) | null>(null)

/** A stack screen or detail pane that keeps the focused field above the keyboard. */
export function FormScreen({
  children,
  ...screenProps
}: PropsWithChildren<ScreenProps>): ReactNode {
  const [isScrolled, handleScroll] = useScrollThreshold(0)
  const isDetailPane = useIsDetailPane()
  const paddingBottom = useFloatingBarClearance()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)

  const scrollToField = useCallback((field: View | null) => {
    if (!field || !contentRef.current) return
    field.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCREEN_MARGIN) })
    })
  }, [])

  return (
    <ScreenFrame {...screenProps} isScrolled={isScrolled} isForm>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      >
        <View ref={contentRef} collapsable={false} className="grow">
          <ContentColumn
            className={clsx('grow gap-4', !isDetailPane && 'pt-1')}
            style={{ paddingBottom }}
          >
            {isDetailPane && <ScreenHeading {...screenProps} />}
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </ContentColumn>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  )
}
