import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import { Pressable, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { useAccessibilityState } from '@/services/accessibility'
import { useServices } from '@/services/ServicesProvider'
import { useRequiredContext } from '@/services/useRequiredContext'
import { useTheme } from '@/theme/ThemeProvider'

import { SCREEN_MARGIN, useFloatingBarClearance } from './screens/layout'
import { Text } from './Text'

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 8000
const MAX_SHORT_MESSAGE_LENGTH = 50

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null)

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ToastProvider')
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { accessibility } = useServices()
  const { isScreenReaderEnabled } = useAccessibilityState()
  const [toast, setToast] = useState<Toast | null>(null)

  useEffect(() => {
    if (!toast) return
    accessibility.announceMessage(toast.message)
    const isLongMessage = toast.message.length > MAX_SHORT_MESSAGE_LENGTH
    const durationMs =
      toast.action || isLongMessage || isScreenReaderEnabled ? LONG_DURATION_MS : SHORT_DURATION_MS
    const timeoutId = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timeoutId)
  }, [toast, accessibility, isScreenReaderEnabled])

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  )
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { shadows } = useTheme()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  const bottom = Math.max(useFloatingBarClearance(), keyboardHeight + SCREEN_MARGIN)

  function handleActionPress(): void {
    onDismiss()
    toast.action?.onPress()
  }

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom }}
    >
      <Animated.View entering={FadeInDown} style={{ maxWidth: '100%' }}>
        <View
          className="min-h-12 flex-row items-center gap-4 rounded-card bg-foreground px-5 py-3"
          style={shadows.floating}
        >
          <Text variant="label" color="background" className="shrink">
            {toast.message}
          </Text>
          {toast.action && (
            <Pressable
              role="button"
              hitSlop={14}
              onPress={handleActionPress}
              className="active:opacity-60"
            >
              <Text variant="label" color="background" className="underline">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </View>
  )
}
