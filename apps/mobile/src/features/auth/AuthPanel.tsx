import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Cover } from '@/components/Cover'
import { useIsDetailPane } from '@/components/screens/SplitView'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

/** In a shorter window, a full-width picture would push the submit button out of view. */
const MIN_FULL_PICTURE_WINDOW_HEIGHT = 740

interface AuthPanelProps extends PropsWithChildren {
  illustrationKey: string
  message: string
}

/** The narrow column of an account form, under a picture and an explanation. */
export function AuthPanel({ illustrationKey, message, children }: AuthPanelProps): ReactNode {
  const isDetailPane = useIsDetailPane()
  const isLargeText = useIsLargeText()
  const isShortWindow = useWindowDimensions().height < MIN_FULL_PICTURE_WINDOW_HEIGHT
  return (
    <View className={clsx('w-full max-w-[400px] gap-4', !isDetailPane && 'self-center')}>
      <View className={isShortWindow ? 'flex-row items-center gap-2.5' : 'gap-4'}>
        {!isLargeText && (
          <View
            className={clsx(
              'overflow-hidden bg-muted',
              isShortWindow ? 'size-[72px] rounded-full' : 'aspect-[3/2] rounded-hero',
            )}
          >
            <Cover source={{ illustrationKey }} />
          </View>
        )}
        <Text
          variant={isShortWindow ? 'note' : 'body'}
          color="body-foreground"
          className="shrink px-1"
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}
