import { clsx } from 'clsx'
import Flower from 'lucide-react-native/icons/flower'
import Leaf from 'lucide-react-native/icons/leaf'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sun from 'lucide-react-native/icons/sun'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { PublicGuide } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { useListPaneWidth } from '@/components/screens/layout'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useToday } from '@/services/ClockProvider'

import { GUIDE_CATEGORY_NAMES } from './guideCategories'
import { formatUpdatedDate, GuideMetadata } from './GuideMetadata'
import { getSeason, isInSeason } from './seasons'

const SEASON_ICONS = { winter: Snowflake, spring: Flower, summer: Sun, fall: Leaf }
/** From this list width, the cover is beside the title, which it would otherwise push off screen. */
const MIN_HORIZONTAL_LAYOUT_WIDTH = 560

interface GuideCardProps {
  guide: PublicGuide
  isSelected: boolean
  onPress: () => void
}

export function GuideCard({ guide, isSelected, onPress }: GuideCardProps): ReactNode {
  const today = useToday()
  const isHorizontal = useListPaneWidth() >= MIN_HORIZONTAL_LAYOUT_WIDTH
  const isSeasonal = isInSeason(guide, today)
  const accessibilityLabel = joinParts(
    [
      guide.title,
      isSeasonal && 'In season',
      GUIDE_CATEGORY_NAMES[guide.category],
      formatUpdatedDate(guide, today),
    ],
    ', ',
  )
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="active:opacity-80"
    >
      <Card
        isSelected={isSelected}
        className={clsx('p-1.5', isHorizontal && 'flex-row items-center gap-2')}
      >
        <View
          className={clsx(
            'aspect-[1.7] overflow-hidden rounded-field bg-muted p-2.5',
            isHorizontal && 'w-64',
          )}
        >
          <Cover source={guide} />
          {isSeasonal && (
            <Tag variant="overPicture" icon={SEASON_ICONS[getSeason(today)]} label="In season" />
          )}
        </View>
        <View className={clsx('px-2.5 pb-3 pt-2', isHorizontal && 'flex-1')}>
          <Text variant="cardTitle">{guide.title}</Text>
          <GuideMetadata guide={guide} />
        </View>
      </Card>
    </Pressable>
  )
}
