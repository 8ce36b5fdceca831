import { clsx } from 'clsx'
import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

interface CardProps extends ViewProps {
  /** Marks the item that the detail pane shows. */
  isSelected?: boolean
}

/** `className` and the other props apply to the inner view, which clips its content. */
export function Card({ isSelected = false, className, ...props }: CardProps): ReactNode {
  const { shadows } = useTheme()
  return (
    <View className="rounded-card" style={shadows.card}>
      <View
        className={clsx(
          'overflow-hidden rounded-card',
          isSelected ? 'bg-primary-subtle' : 'bg-card',
          className,
        )}
        {...props}
      />
    </View>
  )
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  )
}

export function Divider(): ReactNode {
  return <View className="ml-4 h-px bg-border" />
}
