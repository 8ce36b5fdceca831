import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import PartyPopper from 'lucide-react-native/icons/party-popper'
import type { ReactNode } from 'react'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { SCHEDULE_STATUS_LABELS } from '@/components/ScheduleStatusTag'
import { Tag, type TagProps } from '@/components/Tag'
import { useNow, useToday } from '@/services/ClockProvider'

import { formatCountdown } from './countdown'

/** The status of a canceled or postponed weekend replaces its countdown. */
export function useCountdownText({ scheduleStatus, startDate }: PublicWeekend): string {
  const now = useNow()
  return SCHEDULE_STATUS_LABELS[scheduleStatus] ?? formatCountdown(startDate, now)
}

interface CountdownTagProps extends Pick<TagProps, 'variant'> {
  weekend: PublicWeekend
}

export function CountdownTag({ weekend, variant }: CountdownTagProps): ReactNode {
  const label = useCountdownText(weekend)
  const hasStarted = weekend.startDate <= useToday()
  if (weekend.scheduleStatus !== 'scheduled') {
    return <Tag variant={variant ?? 'destructive'} icon={CalendarOff} label={label} />
  }
  return <Tag variant={variant} icon={hasStarted ? PartyPopper : Hourglass} label={label} />
}
