import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

interface SubmitCardProps {
  isSelected: boolean
  onPress: () => void
}

export function SubmitCard({ isSelected, onPress }: SubmitCardProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Pressable
      role="button"
      aria-label="Submit an event"
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="active:opacity-80"
    >
      <Card isSelected={isSelected} className="flex-row items-center gap-2 p-2.5 pr-4">
        {!isLargeText && (
          <View className="aspect-square w-1/4 max-w-[84px] overflow-hidden rounded-2xl bg-muted">
            <Cover source={{ illustrationKey: 'fireworks' }} />
          </View>
        )}
        <View className="flex-1 p-1.5">
          <Text variant="cardTitle">Submit an event</Text>
          <Text variant="metadata" color="muted-foreground">
            It’s free, and an editor checks every date.
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Card>
    </Pressable>
  )
}
