import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'

import { Text } from './Text'

/** The diameter of a `DayNumber`. */
export const DAY_NUMBER_SIZE = 40

interface DayNumberProps {
  date: IsoDate
  isSelected: boolean
  hasDot: boolean
}

export function DayNumber({ date, isSelected, hasDot }: DayNumberProps): ReactNode {
  return (
    <View className="items-center gap-0.5">
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          isSelected ? 'bg-foreground' : 'bg-background',
        )}
        style={{ width: DAY_NUMBER_SIZE, height: DAY_NUMBER_SIZE }}
      >
        <Text variant="columnNumber" color={isSelected ? 'background' : 'foreground'}>
          {formatDate(date, 'dayOfMonth')}
        </Text>
      </View>
      <View className={clsx('size-1 rounded-full', hasDot ? 'bg-primary-text' : 'bg-background')} />
    </View>
  )
}
