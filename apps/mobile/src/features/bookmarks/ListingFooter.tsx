import type { ReactNode } from 'react'

import { AddToCalendarButton } from '@/features/deviceCalendar/AddToCalendarButton'
import { VisitButton } from '@/features/links/WebsiteButtons'

import { getListingRecord, type Listing } from './Listing'

/** False if `ListingFooter` has no button to show, in which case the screen omits its footer. */
export function hasListingFooter(listing: Listing): boolean {
  const { url, scheduleStatus } = getListingRecord(listing)
  return url !== null || scheduleStatus === 'scheduled'
}

/** The `footer` of a detail screen: Visit and Add to calendar. */
export function ListingFooter({ listing }: { listing: Listing }): ReactNode {
  const { url, scheduleStatus } = getListingRecord(listing)
  const isScheduled = scheduleStatus === 'scheduled'
  return (
    <>
      {url !== null && (
        <VisitButton url={url} screen={`${listing.kind}Detail`} isPrimary={!isScheduled} />
      )}
      {isScheduled && <AddToCalendarButton listing={listing} />}
    </>
  )
}
