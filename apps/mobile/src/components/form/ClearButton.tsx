import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { Icon } from '../Icon'

/** Sits at the trailing edge of a field box. */
export function ClearButton({
  fieldLabel,
  onPress,
}: {
  fieldLabel: string
  onPress: () => void
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`Clear ${fieldLabel}`}
      onPress={onPress}
      className="-mx-3.5 size-11 items-center justify-center active:opacity-60"
    >
      <Icon icon={X} size={16} color="muted-foreground" />
    </Pressable>
  )
}
