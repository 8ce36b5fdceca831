import type { ReactNode } from 'react'

import type { PublicEvent } from '@/api/generated/types.gen'
import { RowGroup } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDate } from '@/domain/dateFormats'
import type { IsoDate } from '@/domain/dates'
import { useNow } from '@/services/ClockProvider'

import { useCalendar } from '../CalendarProvider'
import { hasEventEnded } from '../eventProgress'
import { EventRow } from '../EventRow'
import type { EventSelection } from '../eventSelection'
import { listSameDayEvents } from './sameDayEvents'

interface SameDaySectionProps {
  event: PublicEvent
  date: IsoDate
  onSelectEvent: (selection: EventSelection) => void
}

/** Renders nothing if `event` is the only one on `date`. */
export function SameDaySection({ event, date, onSelectEvent }: SameDaySectionProps): ReactNode {
  const now = useNow()
  const otherEvents = listSameDayEvents(useCalendar(), event, date)
  if (otherEvents.length === 0) return null
  return (
    <>
      <SectionHeader title="Also this day" detail={formatDate(date)} />
      <RowGroup>
        {otherEvents.map((otherEvent) => (
          <EventRow
            key={otherEvent.id}
            event={otherEvent}
            date={date}
            screen="eventDetail"
            hasEnded={hasEventEnded(otherEvent, now)}
            onPress={onSelectEvent}
          />
        ))}
      </RowGroup>
    </>
  )
}
