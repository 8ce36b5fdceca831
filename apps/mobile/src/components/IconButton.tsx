import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { type ReactNode, use } from 'react'
import { Pressable, View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Glass, IsOverPictureContext } from './Glass'
import { Icon } from './Icon'

const CIRCLE_CLASSES = 'size-11 items-center justify-center'

interface IconButtonProps {
  icon: LucideIcon
  accessibilityLabel: string
  onPress: () => void
  /** Fills the icon with the accent color. */
  isActive?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isActive = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { shadows } = useTheme()
  const isOverPicture = use(IsOverPictureContext)
  const glyph = (
    <Icon icon={icon} color={isActive ? 'primary-text' : 'foreground'} isFilled={isActive} />
  )
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      // A press scales instead of dimming, because glass disappears under a translucent ancestor.
      className={clsx('scale-100 rounded-full active:scale-90', isDisabled && 'opacity-40')}
    >
      {isOverPicture ? (
        <Glass borderRadius={22} className={CIRCLE_CLASSES}>
          {glyph}
        </Glass>
      ) : (
        <View className={clsx(CIRCLE_CLASSES, 'rounded-full bg-card')} style={shadows.card}>
          {glyph}
        </View>
      )}
    </Pressable>
  )
}
