import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

interface NavigationRowProps {
  label: string
  onPress: () => void
  icon?: LucideIcon
  description?: string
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
      className={clsx(
        'min-h-[54px] flex-row items-center gap-3 px-4 py-3 active:opacity-60',
        isSelected && 'bg-primary-subtle',
      )}
    >
      {icon && <Icon icon={icon} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text>{label}</Text>
          {Boolean(description) && (
            <Text variant="metadata" color="muted-foreground">
              {description}
            </Text>
          )}
        </View>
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
