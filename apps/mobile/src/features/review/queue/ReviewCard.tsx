import { clsx } from 'clsx'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { useIsWideWindow } from '@/components/screens/layout'

import { ReviewActions } from '../decisions/ReviewActions'
import { OrganizerButton } from '../OrganizerButton'
import type { ReviewItem } from '../reviewItem'
import { ReviewSummary } from './ReviewSummary'

interface ReviewCardProps {
  item: ReviewItem
  /** True if the detail pane shows `item`. */
  isSelected: boolean
  onPress: () => void
}

export function ReviewCard({
  item,
  isSelected,
  onPress,
  onRequestNote,
}: ReviewCardProps & { onRequestNote: () => void }): ReactNode {
  // In a split view, the detail pane has the actions.
  const hasActions = !useIsWideWindow()
  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        accessibilityHint="Shows the full record"
        onPress={() => onPress()}
        className="p-4 active:opacity-60"
      >
        <ReviewSummary item={item} />
      </Pressable>
      {hasActions && (
        <View className="-mt-1 gap-2 px-4 pb-4">
          <OrganizerButton item={item} />
          <ReviewActions key={item.id} item={item} onRequestNote={onRequestNote} />
        </View>
      )}
    </Card>
  )
}

export function ReviewCheckboxCard({
  item,
  isSelected,
  isChecked,
  onPress,
}: ReviewCardProps & { isChecked: boolean }): ReactNode {
  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onPress()}
        className="flex-row gap-3 p-4 active:opacity-60"
      >
        <View
          className={clsx(
            'mt-6 size-7 items-center justify-center rounded-full',
            isChecked ? 'bg-primary' : 'border-[1.5px] border-muted-foreground',
          )}
        >
          {isChecked && <Icon icon={Check} size={17} color="primary-foreground" />}
        </View>
        <View className="flex-1">
          <ReviewSummary item={item} />
        </View>
      </Pressable>
    </Card>
  )
}
