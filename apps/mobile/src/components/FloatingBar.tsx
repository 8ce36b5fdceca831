import { clsx } from 'clsx'
import { LinearGradient } from 'expo-linear-gradient'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { useIsLargeText } from '@/services/accessibility'
import { useTheme } from '@/theme/ThemeProvider'

import { useFloatingBarOffset } from './screens/layout'

/** A capsule at the bottom of its parent. Scrolling content fades out behind it. */
export function FloatingBar({ className, ...props }: ViewProps): ReactNode {
  const { colors, shadows } = useTheme()
  const paddingBottom = useFloatingBarOffset()
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-4 pt-6"
      style={{ paddingBottom }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className={clsx(
          'w-full max-w-[420px] rounded-[34px] border border-border bg-card p-1.5',
          className,
        )}
        style={shadows.floating}
        {...props}
      />
    </View>
  )
}

/** A floating bar of buttons, which stack under large text. Give the main button `grow`. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <FloatingBar className={clsx('gap-1.5', !isLargeText && 'flex-row')}>{children}</FloatingBar>
  )
}
