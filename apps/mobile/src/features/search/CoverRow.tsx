import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { Cover, type CoverSource } from '@/components/Cover'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { useIsCompactList } from '@/components/screens/layout'
import { Text } from '@/components/Text'
import { useIsLargeText } from '@/services/accessibility'

interface CoverRowProps {
  cover: CoverSource
  title: string
  details: string[]
  isSelected?: boolean
  onPress: () => void
}

/** A card with a thumbnail, in the proportions of `WeekendRow`. */
export function CoverRow({ cover, title, details, isSelected, onPress }: CoverRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const isCompactList = useIsCompactList()
  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        aria-label={[title, ...details].join(', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      >
        {!isLargeText && (
          <View className="-ml-1.5 size-[72px] overflow-hidden rounded-2xl bg-muted">
            <Cover source={cover} />
          </View>
        )}
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <MetadataLine parts={details} />
        </View>
        {!isCompactList && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
      </Pressable>
    </Card>
  )
}
