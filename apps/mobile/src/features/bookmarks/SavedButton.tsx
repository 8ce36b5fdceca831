import { router } from 'expo-router'
import BookmarkIcon from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { formatCount } from '@/domain/textFormats'

import { ChangeDot } from './ChangeDot'
import { useBookmarkCounts } from './useBookmarkCounts'

export function SavedButton(): ReactNode {
  const { changedCount } = useBookmarkCounts()
  const hasChanges = changedCount > 0
  return (
    <View>
      <IconButton
        icon={BookmarkIcon}
        accessibilityLabel={hasChanges ? `Saved, ${formatCount(changedCount, 'change')}` : 'Saved'}
        onPress={() => router.navigate('/saved')}
      />
      {hasChanges && <ChangeDot className="absolute right-0 top-0" />}
    </View>
  )
}
