import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactNode } from 'react'

import type { AnalyticsScreen } from '@/api/generated/types.gen'
import { Button } from '@/components/Button'
import { useTrackUsage } from '@/features/analytics/usageTracking'

import { useLinks } from './useLinks'

interface WebsiteButtonProps {
  url: string
  /** The screen under which the tap is counted. */
  screen: AnalyticsScreen
}

interface SiteButtonProps extends WebsiteButtonProps {
  /** Names the row for a screen reader. */
  title: string
  /** A selected row has the button's default background color. */
  isRowSelected?: boolean
}

/** The compact control of a list row. */
export function SiteButton({ title, isRowSelected = false, ...props }: SiteButtonProps): ReactNode {
  const openWebsite = useOpenWebsite(props)
  return (
    <Button
      label="Site"
      accessibilityLabel={`Site for ${title}`}
      variant={isRowSelected ? 'raised' : 'subtle'}
      size="small"
      trailingIcon={ArrowUpRight}
      onPress={openWebsite}
    />
  )
}

/** The control in the footer of a detail screen. */
export function VisitButton({
  isPrimary,
  ...props
}: WebsiteButtonProps & { isPrimary: boolean }): ReactNode {
  const openWebsite = useOpenWebsite(props)
  return (
    <Button
      label="Visit"
      variant={isPrimary ? 'primary' : 'secondary'}
      trailingIcon={ArrowUpRight}
      onPress={openWebsite}
      className={isPrimary ? 'grow' : undefined}
    />
  )
}

function useOpenWebsite({ url, screen }: WebsiteButtonProps): () => void {
  const { openUrl } = useLinks()
  const trackUsage = useTrackUsage(screen)
  return () => {
    trackUsage('visitTap')
    openUrl(url)
  }
}
