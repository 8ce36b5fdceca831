import type { ReactNode } from 'react'

import { EventDetail } from '@/features/events/EventDetail'
import { GuideDetail } from '@/features/guides/GuideDetail'
import { WeekendDetail } from '@/features/weekends/WeekendDetail'

import type { SearchSelection } from './searchSelection'

interface SelectionDetailProps {
  selection: SearchSelection
  onSelect: (selection: SearchSelection) => void
}

export function SelectionDetail({ selection, onSelect }: SelectionDetailProps): ReactNode {
  switch (selection.kind) {
    case 'event':
      return (
        <EventDetail
          eventId={selection.id}
          date={selection.date}
          onSelectEvent={({ eventId, date }) => onSelect({ kind: 'event', id: eventId, date })}
        />
      )
    case 'weekend':
      return <WeekendDetail weekendId={selection.id} />
    case 'guide':
      return <GuideDetail guideId={selection.id} />
  }
}
