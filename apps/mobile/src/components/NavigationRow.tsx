import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './Icon'
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './Row'
import { Text } from './Text'

interface NavigationRowProps extends RowLabelProps {
  onPress: () => void
  icon?: LucideIcon
  /** The current value of the setting that the row opens. */
  valueText?: string
  /** A tag or an indicator. */
  accessory?: ReactNode
  isSelected?: boolean
}

/** A row of a `RowGroup` that opens something. */
export function NavigationRow({
  label,
  onPress,
  icon,
  description,
  valueText,
  accessory,
  isSelected = false,
}: NavigationRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:opacity-60', isSelected && 'bg-primary-subtle')}
    >
      {icon && <Icon icon={icon} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <RowLabel label={label} description={description} />
        {Boolean(valueText) && (
          <Text variant="metadata" color="muted-foreground">
            {valueText}
          </Text>
        )}
        {accessory}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  )
}
