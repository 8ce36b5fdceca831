import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

import { useFeaturedCardHeight } from './carousel/FeaturedCard'

export function WeekendsSkeleton(): ReactNode {
  const height = useFeaturedCardHeight()
  return (
    <Skeleton>
      <View className="justify-between rounded-hero bg-muted p-2" style={{ height }}>
        <View className="m-1 mt-2 h-9 w-32 rounded-full bg-card" />
        <View className="gap-2.5 rounded-card bg-card px-4 py-5">
          <SkeletonBlock className="h-7 w-3/4 rounded-full" />
          <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="mt-6 h-5 w-24 rounded-full" />
      {[0, 1, 2].map((index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <SkeletonBlock className="size-[72px] rounded-2xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
            <SkeletonBlock className="h-5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  )
}
