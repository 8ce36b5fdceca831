import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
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
  const isTwoColumn = useIsTwoColumnLayout()
  return (
    <Card className={clsx('p-1.5', isTwoColumn && 'flex-row items-center gap-2')}>
      <View
        className={clsx(
          'aspect-[1.7] overflow-hidden rounded-field bg-muted',
          isTwoColumn && 'w-[45%]',
        )}
      >
        <Cover source={{ illustrationKey }} />
      </View>
      <View className={clsx('gap-3 p-2.5', isTwoColumn && 'flex-1')}>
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
