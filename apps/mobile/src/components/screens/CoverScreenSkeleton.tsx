import type { ReactNode } from 'react'

import { Skeleton, SkeletonBlock } from '../Skeleton'

/** The placeholder for a cover, a heading and a paragraph. */
export function CoverScreenSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-[2] rounded-hero" />
      <SkeletonBlock className="mt-2 h-6 w-28 rounded-full" />
      <SkeletonBlock className="h-9 w-3/4 rounded-full" />
      <SkeletonBlock className="mb-3 h-4 w-1/2 rounded-full" />
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} className="h-3.5 rounded-full" />
      ))}
      <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
    </Skeleton>
  )
}
