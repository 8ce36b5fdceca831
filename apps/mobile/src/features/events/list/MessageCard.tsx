import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'

interface MessageCardProps extends PropsWithChildren {
  icon: LucideIcon
  title: string
  message: string
}

/** An empty or error state inside the list. Each of `children` is an action row. */
export function MessageCard({ icon, title, message, children }: MessageCardProps): ReactNode {
  return (
    <RowGroup>
      <View className="items-center gap-1 px-4 pb-4 pt-5">
        <View className="mb-1 size-11 items-center justify-center rounded-full bg-primary-subtle">
          <Icon icon={icon} color="primary-text" />
        </View>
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
