import { clsx } from 'clsx'
import X from 'lucide-react-native/icons/x'
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ThemeScope } from '@/theme/ThemeProvider'

import { IsOverPictureContext } from './Glass'
import { IconButton } from './IconButton'
import { useIsWideWindow } from './screens/layout'
import { Text } from './Text'

const ENTRY_OFFSET = 48
const PANEL_STYLE = { width: '100%', maxWidth: 520, alignSelf: 'center', flexShrink: 1 } as const

/** A sheet has its own window, so hiding an ancestor view does not hide it. */
export const AreSheetsVisibleContext = createContext(true)

interface SheetProps extends PropsWithChildren {
  title: string
  onClose: () => void
}

/** A modal panel that is open while mounted: at the bottom of a phone, centered on a tablet. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const isVisible = use(AreSheetsVisibleContext)
  const insets = useSafeAreaInsets()
  const isWideWindow = useIsWideWindow()
  const offset = useSharedValue(ENTRY_OFFSET)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => offset.set(withTiming(0, { easing: Easing.out(Easing.cubic) })), [offset])

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{
            flex: 1,
            justifyContent: isWideWindow ? 'center' : 'flex-end',
            paddingTop: insets.top + 24,
          }}
        >
          <Animated.View style={[PANEL_STYLE, animatedStyle]} onAccessibilityEscape={onClose}>
            <View
              className={clsx(
                'shrink overflow-hidden border-border bg-background',
                isWideWindow ? 'mb-12 rounded-sheet border' : 'rounded-t-sheet border-t',
              )}
            >
              <View className="flex-row items-center gap-3 p-4 pb-2 pl-5">
                <Text role="heading" variant="cardTitle" className="flex-1">
                  {title}
                </Text>
                <IsOverPictureContext value={false}>
                  <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
                </IsOverPictureContext>
              </View>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View
                  className="gap-3 px-4 pt-2"
                  style={{ paddingBottom: 16 + (isWideWindow ? 0 : insets.bottom) }}
                >
                  {children}
                </View>
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  )
}
