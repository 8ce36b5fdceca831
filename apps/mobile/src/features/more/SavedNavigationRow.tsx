import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'

import { NavigationRow } from '@/components/NavigationRow'
import { Tag } from '@/components/Tag'
import { formatCount } from '@/domain/textFormats'
import { useBookmarkCounts } from '@/features/bookmarks/useBookmarkCounts'

export function SavedNavigationRow(props: { isSelected: boolean; onPress: () => void }): ReactNode {
  const { savedCount, changedCount } = useBookmarkCounts()
  const hasChanges = changedCount > 0
  return (
    <NavigationRow
      icon={Bookmark}
      label="Saved"
      valueText={savedCount > 0 && !hasChanges ? String(savedCount) : undefined}
      accessory={
        hasChanges && <Tag variant="destructive" label={formatCount(changedCount, 'change')} />
      }
      {...props}
    />
  )
}
