import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useAccessibilityState } from '@/services/accessibility'

/** At the default text size. In a shorter window, the icon would push the actions off screen. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 640

interface MessageCardProps extends PropsWithChildren {
  icon: LucideIcon
  title: string
  message: string
}

/** An empty or error state inside the list. Each of `children` is an action row. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactNode {
  const { fontScale } = useAccessibilityState()
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON * fontScale
  return (
    <RowGroup>
      <View className="items-center gap-1 px-4 pb-4 pt-5">
        {hasIcon && (
          <View className="mb-1 size-11 items-center justify-center rounded-full bg-primary-subtle">
            <Icon icon={icon} color="primary-text" />
          </View>
        )}
        <Text role="heading" variant="cardTitle" className="text-center">
          {title}
        </Text>
        <Text color="body-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </RowGroup>
  )
}
