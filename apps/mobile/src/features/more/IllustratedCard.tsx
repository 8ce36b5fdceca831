import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { Text } from '@/components/Text'

interface IllustratedCardProps extends PropsWithChildren {
  illustrationKey: string
  title: string
  message: string
}

export function IllustratedCard({
  illustrationKey,
  title,
  message,
  children,
}: IllustratedCardProps): ReactNode {
  return (
    <Card className="p-1.5">
      <View className="aspect-[2.4] overflow-hidden rounded-field bg-muted">
        <Cover source={{ illustrationKey }} />
      </View>
      <View className="gap-3 p-2.5">
        <View>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="note" color="muted-foreground">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  )
}
