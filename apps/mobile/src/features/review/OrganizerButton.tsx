import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { useLinks } from '@/features/links/useLinks'

import { getRecord, hasProjectedDates, type ReviewItem } from './reviewItem'

/** Renders nothing unless `item` has projected dates and a URL at which to check them. */
export function OrganizerButton({ item }: { item: ReviewItem }): ReactNode {
  const { openUrl } = useLinks()
  const { title, url } = getRecord(item)
  if (!hasProjectedDates(item) || url === null) return null
  return (
    <Button
      label="Organizer’s site"
      accessibilityLabel={`Organizer’s site for ${title}`}
      variant="secondary"
      size="medium"
      trailingIcon={ArrowUpRight}
      onPress={() => openUrl(url)}
    />
  )
}
