import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card, RowGroup } from '@/components/Card'
import { ROW_CLASSES } from '@/components/Row'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

export function EventDetailSkeleton(): ReactNode {
  const isTwoColumnLayout = useIsTwoColumnLayout()
  const columnClasses = clsx(isTwoColumnLayout && 'flex-1')
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-20 rounded-full" />
      <SkeletonBlock className="h-9 w-3/4 rounded-full" />
      <View className={isTwoColumnLayout ? 'flex-row gap-4' : 'gap-3'}>
        <View className={columnClasses}>
          <RowGroup>
            {['w-1/2', 'w-1/3', 'w-2/5'].map((widthClass) => (
              <View key={widthClass} className={ROW_CLASSES}>
                <SkeletonBlock className="size-5 rounded-full" />
                <SkeletonBlock className={clsx('h-4 rounded-full', widthClass)} />
              </View>
            ))}
          </RowGroup>
        </View>
        <View className={columnClasses}>
          <Card className="gap-2.5 p-1.5 pb-5">
            <SkeletonBlock className="mb-1 aspect-[1.6] rounded-field" />
            <SkeletonBlock className="mx-2.5 h-4 w-1/2 rounded-full" />
            <SkeletonBlock className="mx-2.5 h-3 w-1/3 rounded-full" />
          </Card>
        </View>
      </View>
    </Skeleton>
  )
}
