import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

/** Applies the screen margin, and centers content at a readable width in a wide window. */
export function ContentColumn({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx('w-full max-w-[716px] self-center px-4', className)} {...props} />
}
