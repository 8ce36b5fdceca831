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

/** The compact control of a list row. `title` names the row for a screen reader. */
export function SiteButton({ title, ...props }: WebsiteButtonProps & { title: string }): ReactNode {
  const openWebsite = useOpenWebsite(props)
  return (
    <Button
      label="Site"
      accessibilityLabel={`Site for ${title}`}
      variant="subtle"
      size="small"
      trailingIcon={ArrowUpRight}
      onPress={openWebsite}
    />
  )
}

/** The control in the footer of a detail screen. */
export function VisitButton({
  className,
  ...props
}: WebsiteButtonProps & { className?: string }): ReactNode {
  const openWebsite = useOpenWebsite(props)
  return (
    <Button
      label="Visit"
      variant="secondary"
      trailingIcon={ArrowUpRight}
      onPress={openWebsite}
      className={className}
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
