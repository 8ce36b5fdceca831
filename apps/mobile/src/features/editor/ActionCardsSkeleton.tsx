import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

/** Shaped like review items and import sources: cards of text above a row of buttons. */
export function ActionCardsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-2.5 p-4">
          <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          <SkeletonBlock className="mt-1 h-5 w-2/3 rounded-full" />
          <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          <View className="mt-1.5 flex-row gap-2">
            <SkeletonBlock className="h-11 flex-1 rounded-full" />
            <SkeletonBlock className="h-11 flex-1 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  )
}
