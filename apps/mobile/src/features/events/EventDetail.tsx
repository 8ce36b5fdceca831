import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ScheduleStatusNotice } from '@/components/ScheduleStatusNotice'
import { MissingRecordScreen } from '@/components/screens/MissingRecordScreen'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { clampDate } from '@/domain/dates'
import { useScreenView } from '@/features/analytics/usageTracking'
import type { Listing } from '@/features/bookmarks/Listing'
import { ListingActions } from '@/features/bookmarks/ListingActions'
import { hasListingFooter, ListingFooter } from '@/features/bookmarks/ListingFooter'
import { usePublicUrl } from '@/features/config/queries'
import { ReportChangeButton } from '@/features/links/ReportChangeButton'
import { buildShareUrl } from '@/features/sharing/shareLinks'
import { useToday } from '@/services/ClockProvider'

import { findEvent } from './calendarLookup'
import { useCalendar } from './CalendarProvider'
import { EventBody } from './detail/EventBody'
import { EventDetailSkeleton } from './detail/EventDetailSkeleton'
import { EventHeading } from './detail/EventHeading'
import { SameDaySection } from './detail/SameDaySection'
import { formatEventDateTime } from './eventFormats'
import { type EventSelection, getEventHref } from './eventSelection'
import { fetchEvent } from './queries'
import { useDateParam } from './useDateParam'
import { useUnloadedMonths } from './useUnloadedMonths'

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const date = useDateParam()
  return <EventDetail eventId={id} date={date} />
}

interface EventDetailProps extends EventSelection {
  /** Handles a row of "Also this day". By default, that event opens as a new screen. */
  onSelectEvent?: (selection: EventSelection) => void
}

export function EventDetail({
  eventId,
  date,
  onSelectEvent = pushEventScreen,
}: EventDetailProps): ReactNode {
  const today = useToday()
  const publicUrl = usePublicUrl()
  const cachedEvent = findEvent(useCalendar(), eventId)
  const isCalendarLoading = useUnloadedMonths().some(({ error }) => !error)
  const query = useQuery({
    queryKey: ['event', eventId],
    queryFn: () => fetchEvent(eventId),
    enabled: !cachedEvent,
  })
  useScreenView('eventDetail')

  const event = cachedEvent ?? query.data
  if (!event) {
    // A month that is still being read from storage may contain the event.
    const error = isCalendarLoading ? null : query.error
    return (
      <MissingRecordScreen
        recordName="event"
        parentHref="/events"
        query={{ ...query, error }}
        skeleton={<EventDetailSkeleton />}
      />
    )
  }

  const listing: Listing = { kind: 'event', event }
  const shareUrl = buildShareUrl(publicUrl, `/events/${event.id}`)
  return (
    <ScrollScreen
      title={event.title}
      parentHref="/events"
      heading={<EventHeading event={event} />}
      actions={<ListingActions listing={listing} />}
      footer={hasListingFooter(listing) && <ListingFooter listing={listing} />}
    >
      <ScheduleStatusNotice record={event} />
      <EventBody event={event} />
      <SameDaySection
        event={event}
        date={clampDate(date ?? today, event.firstDate, event.lastDate)}
        onSelectEvent={onSelectEvent}
      />
      <ReportChangeButton
        title={event.title}
        referenceLines={[formatEventDateTime(event), shareUrl]}
        className="self-center"
      />
    </ScrollScreen>
  )
}

function pushEventScreen(selection: EventSelection): void {
  router.push(getEventHref(selection))
}
