import ChevronRight from 'lucide-react-native/icons/chevron-right'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { MetadataLine } from '@/components/MetadataLine'
import { useIsWideWindow } from '@/components/screens/layout'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Tag, type TagProps } from '@/components/Tag'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useIsLargeText } from '@/services/accessibility'

export const UNPUBLISHED_TAG: TagProps = { label: 'Unpublished', icon: EyeOff, variant: 'neutral' }

export interface RecordSummary {
  title: string
  /** The parts of each line. Empty parts are omitted. */
  details: (string | false | null)[][]
  tags?: TagProps[]
  /** Decorative content of the square at the leading edge. */
  thumbnail?: ReactNode
  /** Decorative content across the top. */
  banner?: ReactNode
}

interface RecordRowProps extends RecordSummary {
  isSelected?: boolean
  onPress: () => void
}

export function RecordRow({
  title,
  details,
  tags = [],
  thumbnail,
  banner,
  isSelected = false,
  onPress,
}: RecordRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const isWideWindow = useIsWideWindow()
  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        aria-label={joinParts([title, ...details.flat(), ...tags.map((tag) => tag.label)], ', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className="min-h-11 gap-2.5 p-3 active:opacity-60"
      >
        {banner}
        <View className="flex-row items-center gap-3">
          {Boolean(thumbnail) && !isLargeText && (
            <View className="size-14 items-center justify-center self-start overflow-hidden rounded-2xl bg-muted">
              {thumbnail}
            </View>
          )}
          <View className="flex-1 gap-1.5 px-0.5">
            <View>
              <Text variant="rowTitle">{title}</Text>
              {details.map((parts, index) => (
                <MetadataLine key={index} parts={parts} />
              ))}
            </View>
            {tags.length > 0 && (
              <View className="flex-row flex-wrap gap-1.5">
                {tags.map((tag) => (
                  <Tag key={tag.label} {...tag} />
                ))}
              </View>
            )}
          </View>
          {!isWideWindow && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
        </View>
      </Pressable>
    </Card>
  )
}

export function RecordRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3, 4].map((index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <SkeletonBlock className="size-14 rounded-2xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-5 w-2/3 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  )
}
