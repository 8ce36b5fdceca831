import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

export function EventRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-24 rounded-full" />
      <RowGroup>
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} className="gap-2 p-4">
            <SkeletonBlock className="h-3 w-28 rounded-full" />
            <SkeletonBlock className="h-5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  )
}
