import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

export function GuidesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-9 w-12 rounded-full" />
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} className="h-9 flex-1 rounded-full" />
        ))}
      </View>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-2.5 p-1.5 pb-5">
          <SkeletonBlock className="aspect-[1.7] rounded-field" />
          <SkeletonBlock className="mx-2.5 h-6 w-2/3 rounded-full" />
          <SkeletonBlock className="mx-2.5 h-3.5 w-2/5 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  )
}
