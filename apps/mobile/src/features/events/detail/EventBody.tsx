import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicEvent } from '@/api/generated/types.gen'
import { useIsTwoColumnLayout } from '@/components/screens/useIsTwoColumnLayout'
import { LinkedText } from '@/features/links/LinkedText'

import { EventLocationCard } from './EventLocationCard'
import { EventSummaryCard } from './EventSummaryCard'

/** The summary, location and description of an event, in two columns where they fit. */
export function EventBody({ event }: { event: PublicEvent }): ReactNode {
  const isTwoColumnLayout = useIsTwoColumnLayout()
  if (!isTwoColumnLayout) {
    return (
      <>
        <EventSummaryCard event={event} />
        <EventLocationCard event={event} />
        <LinkedText text={event.description} />
      </>
    )
  }
  return (
    <View className="flex-row gap-4">
      <View className="flex-1 gap-4">
        <EventSummaryCard event={event} />
        <LinkedText text={event.description} />
      </View>
      <View className="flex-1">
        <EventLocationCard event={event} />
      </View>
    </View>
  )
}
