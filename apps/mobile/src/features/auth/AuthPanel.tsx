import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Cover } from '@/components/Cover'
import { useIsDetailPane } from '@/components/screens/SplitView'
import { Text } from '@/components/Text'

interface AuthPanelProps extends PropsWithChildren {
  illustrationKey: string
  message: string
}

/** The narrow column of an account form, under a picture and an explanation. */
export function AuthPanel({ illustrationKey, message, children }: AuthPanelProps): ReactNode {
  const isDetailPane = useIsDetailPane()
  return (
    <View className={clsx('w-full max-w-[480px] gap-4', !isDetailPane && 'self-center')}>
      <View className="aspect-[9/4] overflow-hidden rounded-hero bg-muted">
        <Cover source={{ illustrationKey }} />
      </View>
      <Text color="body-foreground" className="px-1">
        {message}
      </Text>
      {children}
    </View>
  )
}
