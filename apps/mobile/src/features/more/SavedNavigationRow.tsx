import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { NavigationRow } from '@/components/NavigationRow'
import { Text } from '@/components/Text'
import { formatCount } from '@/domain/textFormats'
import { ChangeDot } from '@/features/bookmarks/ChangeDot'
import { useBookmarkCounts } from '@/features/bookmarks/useBookmarkCounts'

export function SavedNavigationRow(props: { isSelected: boolean; onPress: () => void }): ReactNode {
  const { savedCount, changedCount } = useBookmarkCounts()
  return (
    <NavigationRow
      icon={Bookmark}
      label="Saved"
      description={
        changedCount > 0 ? `${formatCount(changedCount, 'change')} to your plans` : undefined
      }
      accessory={
        <View className="flex-row items-center gap-1.5">
          {changedCount > 0 && <ChangeDot />}
          {savedCount > 0 && (
            <Text variant="metadata" color="muted-foreground">
              {savedCount}
            </Text>
          )}
        </View>
      }
      {...props}
    />
  )
}
