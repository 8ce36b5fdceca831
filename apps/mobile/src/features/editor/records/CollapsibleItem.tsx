import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { Text } from '@/components/Text'

interface CollapsibleItemProps extends PropsWithChildren {
  title: string
  details: ReactNode[]
  hasError: boolean
  onRemove: () => void
  onMoveUp?: () => void
}

/** One element of a field array. Its fields stay expanded while it is untitled or has an error. */
export function CollapsibleItem({
  title,
  details,
  hasError,
  onRemove,
  onMoveUp,
  children,
}: CollapsibleItemProps): ReactNode {
  const isIncomplete = hasError || title.trim() === ''
  const [isExpanded, setIsExpanded] = useState(isIncomplete)
  // Stored, so that the item does not collapse on the keystroke that completes it.
  if (isIncomplete && !isExpanded) setIsExpanded(true)

  if (isExpanded) {
    return (
      <View className="gap-4 rounded-card border border-border px-2 pb-2 pt-3">
        {children}
        <View className="flex-row flex-wrap gap-2">
          <Button label="Remove" variant="destructive" size="medium" onPress={onRemove} />
          {onMoveUp && (
            <Button label="Move up" variant="secondary" size="medium" onPress={onMoveUp} />
          )}
          <Button
            label="Done"
            variant="raised"
            size="medium"
            className="grow"
            isDisabled={isIncomplete}
            onPress={() => setIsExpanded(false)}
          />
        </View>
      </View>
    )
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
        className="min-h-[54px] flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <MetadataLine parts={details} />
        </View>
        <Icon icon={ChevronDown} size={18} color="muted-foreground" />
      </Pressable>
    </Card>
  )
}
