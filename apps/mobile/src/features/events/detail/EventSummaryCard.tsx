import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import Clock from 'lucide-react-native/icons/clock'
import Phone from 'lucide-react-native/icons/phone'
import Sailboat from 'lucide-react-native/icons/sailboat'
import Ticket from 'lucide-react-native/icons/ticket'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PublicEvent } from '@/api/generated/types.gen'
import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { NavigationRow } from '@/components/NavigationRow'
import { ROW_CLASSES } from '@/components/Row'
import { Text } from '@/components/Text'
import { isDeviceInIslandTimeZone } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'
import { buildPhoneUrl } from '@/features/links/phoneUrl'
import { useLinks } from '@/features/links/useLinks'
import { weekendsQuery } from '@/features/weekends/queries'
import { useIsLargeText } from '@/services/accessibility'
import { useToday } from '@/services/ClockProvider'

import { formatEventDates, formatEventTime, formatEventTimeWithZone } from '../eventFormats'

/** The date, time, price, phone number and big weekend of an event. */
export function EventSummaryCard({ event }: { event: PublicEvent }): ReactNode {
  const today = useToday()
  const weekend = useQuery(weekendsQuery).data?.find(({ id }) => id === event.weekendId)
  const isTodayOnly = event.firstDate === today && event.lastDate === today
  const formatTimeText = isDeviceInIslandTimeZone() ? formatEventTime : formatEventTimeWithZone
  return (
    <RowGroup>
      <SummaryRow
        icon={Clock}
        text={joinParts([isTodayOnly && 'Today', formatEventDates(event)], ', ')}
        detail={formatTimeText(event)}
      />
      {event.priceText !== null && <SummaryRow icon={Ticket} text={event.priceText} />}
      {event.phone !== null && <PhoneRow phone={event.phone} />}
      {weekend && (
        <NavigationRow
          icon={Sailboat}
          label={`Part of ${weekend.title}`}
          onPress={() => router.navigate(`/weekends/${weekend.id}`)}
        />
      )}
    </RowGroup>
  )
}

function PhoneRow({ phone }: { phone: string }): ReactNode {
  const { openUrl } = useLinks()
  // Under large text, the number would otherwise wrap at a hyphen.
  const label = useIsLargeText() ? `Call\n${phone}` : `Call ${phone}`
  const phoneUrl = buildPhoneUrl(phone)
  if (phoneUrl === undefined) return <SummaryRow icon={Phone} text={phone} />
  return <NavigationRow icon={Phone} label={label} onPress={() => openUrl(phoneUrl)} />
}

interface SummaryRowProps {
  icon: LucideIcon
  text: string
  detail?: string
}

function SummaryRow({ icon, text, detail }: SummaryRowProps): ReactNode {
  return (
    <View accessible className={ROW_CLASSES}>
      <Icon icon={icon} />
      <View className="flex-1">
        <Text variant="bodyStrong">{text}</Text>
        {detail !== undefined && (
          <Text variant="note" color="muted-foreground">
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}
