import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react'

import { useTheme } from '@/theme/ThemeProvider'

/** Colors the native views behind the screens, which show during a transition or a rotation. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme()
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [scheme, colors])

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors])

  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
}
