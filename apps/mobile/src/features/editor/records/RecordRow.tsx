import { clsx } from 'clsx'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { Cover, type CoverSource } from '@/components/Cover'
import { MetadataLine } from '@/components/MetadataLine'
import { useIsCompactList } from '@/components/screens/layout'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'
import { Tag, type TagProps } from '@/components/Tag'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useIsLargeText } from '@/services/accessibility'

export const UNPUBLISHED_TAG: TagProps = { label: 'Unpublished', icon: EyeOff, variant: 'neutral' }

export interface RecordSummary {
  title: string
  /** The parts of the line above the title. Empty parts are omitted. */
  overline?: (string | false | null)[]
  /** The parts of the line below the title. */
  details: (string | false | null)[]
  tags?: TagProps[]
  /** Fills the square at the leading edge. */
  cover?: CoverSource
  /** Decorative content of that square. A compact list gives its width to the text instead. */
  badge?: ReactNode
  /** Decorative content across the top. */
  banner?: ReactNode
}

interface RecordRowProps extends RecordSummary {
  isSelected?: boolean
  onPress: () => void
}

export function RecordRow({
  title,
  overline = [],
  details,
  tags = [],
  cover,
  badge,
  banner,
  isSelected = false,
  onPress,
}: RecordRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const isCompactList = useIsCompactList()
  const hasThumbnail = !isLargeText && Boolean(cover || (badge && !isCompactList))
  const tagLabels = tags.map((tag) => tag.label)
  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        aria-label={joinParts([title, ...overline, ...details, ...tagLabels], ', ')}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        className="min-h-11 gap-2.5 p-3 active:opacity-60"
      >
        {banner}
        <View className="flex-row items-center gap-2">
          {hasThumbnail && (
            <View
              className={clsx(
                'size-16 items-center justify-center self-start overflow-hidden rounded-2xl',
                isSelected ? 'bg-card' : 'bg-primary-subtle',
              )}
            >
              {cover ? <Cover source={cover} /> : badge}
            </View>
          )}
          <View className="flex-1 gap-1.5 pl-1">
            <View>
              <MetadataLine parts={overline} variant="metadataStrong" color="primary-text" />
              <Text variant="rowTitle">{title}</Text>
              <MetadataLine parts={details} />
            </View>
            {tags.length > 0 && (
              <View className="flex-row flex-wrap gap-1.5">
                {tags.map((tag) => (
                  <Tag key={tag.label} {...tag} />
                ))}
              </View>
            )}
          </View>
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
          <SkeletonBlock className="size-16 rounded-2xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
            <SkeletonBlock className="h-5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  )
}
