import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { Fragment, type ReactNode } from 'react'

import type { PublicWeekend } from '@/api/generated/types.gen'
import { Card, RowGroup } from '@/components/Card'
import { InfoRow } from '@/components/InfoRow'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDate } from '@/domain/dateFormats'
import { countDaysBetween, type IsoDate } from '@/domain/dates'
import { isDeviceInIslandTimeZone } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'

import { groupScheduleByDay } from './scheduleDays'
import { ScheduleItemRow } from './ScheduleItemRow'

export function WeekendSchedule({ weekend }: { weekend: PublicWeekend }): ReactNode {
  if (weekend.schedule.length === 0) {
    return weekend.scheduleStatus !== 'canceled' && <NoSchedule />
  }
  const timeZoneText = !isDeviceInIslandTimeZone() && 'Times in ET'
  return groupScheduleByDay(weekend.schedule).map(({ date, items }) => (
    <Fragment key={date}>
      <SectionHeader
        title={formatDate(date, 'long')}
        detail={joinParts([formatDayNumber(weekend, date), timeZoneText])}
      />
      <RowGroup>
        {items.map((item) => (
          <ScheduleItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Fragment>
  ))
}

function NoSchedule(): ReactNode {
  return (
    <Card>
      <InfoRow
        icon={CalendarClock}
        title="Schedule coming soon"
        message="We’ll add it here once the organizers announce it."
      />
    </Card>
  )
}

/** "Day 2 of 4", or undefined for a one-day weekend. */
function formatDayNumber({ startDate, endDate }: PublicWeekend, date: IsoDate): string | undefined {
  if (startDate === endDate) return undefined
  const dayNumber = countDaysBetween(startDate, date) + 1
  const dayCount = countDaysBetween(startDate, endDate) + 1
  return `Day ${dayNumber} of ${dayCount}`
}
