import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { formatDate } from '@/domain/dateFormats'

import { EventRowsSkeleton } from '../EventRowsSkeleton'
import type { UnloadedMonth } from '../useUnloadedMonths'
import { MessageCard } from './MessageCard'

interface EventListFooterProps {
  /** The month at which the list stops, if it does not reach the end of the calendar. */
  unloadedMonth: UnloadedMonth | undefined
  hasEvents: boolean
}

export function EventListFooter({ unloadedMonth, hasEvents }: EventListFooterProps): ReactNode {
  if (!unloadedMonth) return hasEvents && <EndOfList />
  if (!unloadedMonth.error) return <EventRowsSkeleton />
  return (
    <MessageCard
      icon={CloudOff}
      title={`${formatDate(unloadedMonth.month, 'month')} didn’t load`}
      message="Its events aren’t on your phone yet."
    >
      <Button
        label="Retry"
        variant="plain"
        icon={RotateCw}
        onPress={() => void unloadedMonth.refetch()}
      />
    </MessageCard>
  )
}

function EndOfList(): ReactNode {
  return (
    <View className="items-center pt-2">
      <Text variant="note" color="muted-foreground" className="text-center">
        {'That’s everything for now.\nKnow of something else?'}
      </Text>
      <Button
        label="Submit an event"
        variant="plain"
        size="medium"
        onPress={() => router.navigate('/submit')}
      />
    </View>
  )
}
