import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { clamp } from 'react-native-reanimated'

import { useAccessibilityState } from '@/services/accessibility'
import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'

/** The largest scale at which an icon still fits a fixed-size control. */
const MAX_SCALE = 1.3

interface IconProps {
  icon: LucideIcon
  /** At the default text size. */
  size?: number
  color?: ColorName
  isFilled?: boolean
}

/** A decorative icon. The enclosing control supplies the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme()
  const scale = clamp(useAccessibilityState().fontScale, 1, MAX_SCALE)
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  )
}
