import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

import { Divider } from './Card'

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean
  isLast: boolean
}

/** One row of a card whose rows are separate cells of a virtualized list. Includes the screen margin. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { shadows } = useTheme()
  const cornerClasses = clsx(isFirst && 'rounded-t-card', isLast && 'rounded-b-card')
  return (
    // The outer view clips the shadow, which would otherwise fall on the adjacent rows.
    <View className={clsx('overflow-hidden px-4', isLast && 'pb-3')}>
      <View className={cornerClasses} style={shadows.card}>
        <View className={clsx('overflow-hidden bg-card', cornerClasses)}>
          {!isFirst && <Divider />}
          {children}
        </View>
      </View>
    </View>
  )
}
