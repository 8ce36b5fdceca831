import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect'
import { createContext, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

/** True for controls that float over a picture, which are drawn on glass. */
export const IsOverPictureContext = createContext(false)

interface GlassProps extends ViewProps {
  borderRadius: number
}

/** The system's glass material. Where there is none, an opaque fill, because nothing blurs the picture. */
export function Glass({ borderRadius, style, children, ...props }: GlassProps): ReactNode {
  const { scheme, colors } = useTheme()
  const hasMaterial = isLiquidGlassAvailable()
  return (
    <View
      style={[{ borderRadius }, !hasMaterial && { backgroundColor: colors.card }, style]}
      {...props}
    >
      {hasMaterial && (
        <GlassView
          colorScheme={scheme}
          tintColor={colors.glass}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      {children}
    </View>
  )
}
