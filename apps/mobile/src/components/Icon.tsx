import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { useTheme } from '@/theme/ThemeProvider'

interface IconProps {
  icon: LucideIcon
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
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  )
}
