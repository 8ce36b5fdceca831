import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Marks a control that leads to a change notice. The control's label must say so too. */
export function ChangeDot({ className }: { className?: string }): ReactNode {
  return (
    <View
      pointerEvents="none"
      className={clsx('size-3.5 rounded-full border-2 border-card bg-destructive', className)}
    />
  )
}
