import { StatusBar } from 'expo-status-bar'
import { vars } from 'nativewind'
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react'
import { useColorScheme, View } from 'react-native'

import { useServices } from '@/services/ServicesProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { APPEARANCE_PREFERENCE } from './appearancePreference'
import { type ColorName, COLORS, type ColorScheme } from './colors'

interface Theme {
  scheme: ColorScheme
  colors: Record<ColorName, string>
  /** Styles for raised surfaces. The dark scheme has none. */
  shadows: Partial<Record<'card' | 'floating', { boxShadow: string }>>
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    shadows: {
      card: { boxShadow: '0 1px 2px #3C2D140D, 0 4px 12px #3C2D140D' },
      floating: { boxShadow: '0 2px 4px #3C2D1414, 0 10px 28px #3C2D1429' },
    },
  },
  dark: { scheme: 'dark', colors: COLORS.dark, shadows: {} },
}

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) }

const ThemeContext = createContext(THEMES.light)

export function useTheme(): Theme {
  return use(ThemeContext)
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices()
  const [preference] = useUserData(APPEARANCE_PREFERENCE)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = preference === 'automatic' ? systemScheme : preference

  useEffect(() => appearance.applyPreference(preference), [appearance, preference])

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  )
}

/** Defines the variables behind the color classes. Each window, such as a `Modal`, needs one. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme()
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  )
}
