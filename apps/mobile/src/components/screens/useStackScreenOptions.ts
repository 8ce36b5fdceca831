import type { Stack } from 'expo-router'
import type { ComponentProps } from 'react'

import { useTheme } from '@/theme/ThemeProvider'

/** Screens draw their own top bar, and need an opaque background during transitions. */
export function useStackScreenOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { colors } = useTheme()
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } }
}
