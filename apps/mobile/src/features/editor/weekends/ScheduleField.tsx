import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { SectionHeader } from '@/components/SectionHeader'
import { formatDate } from '@/domain/dateFormats'
import { shiftDate } from '@/domain/dates'
import { formatCount } from '@/domain/textFormats'

import { findScheduleOffset } from './findScheduleOffset'
import { ScheduleItemFields } from './ScheduleItemFields'
import type { WeekendValues } from './weekendValues'

export function ScheduleField(): ReactNode {
  const { control } = useFormContext<WeekendValues>()
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'schedule' })
  const [startDate, endDate, schedule] = useWatch({
    control,
    name: ['startDate', 'endDate', 'schedule'],
  })
  const days = schedule.map((item) => item.day)
  const dayOffset = findScheduleOffset(days, startDate, endDate)

  function appendItem(): void {
    append({ title: '', day: days.at(-1) || startDate, time: '', place: '', eventId: null })
  }

  function shiftItems(dayCount: number): void {
    replace(schedule.map((item) => ({ ...item, day: shiftDate(item.day, dayCount) })))
  }

  return (
    <View className="gap-2">
      <SectionHeader title="Schedule" detail={formatCount(fields.length, 'item')} />
      {dayOffset !== undefined && (
        <Button
          label={`Move the schedule to ${formatDate(startDate, 'monthDay')}`}
          icon={CalendarSync}
          size="medium"
          onPress={() => shiftItems(dayOffset)}
        />
      )}
      {fields.map(({ id }, index) => (
        <ScheduleItemFields key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button label="Add an item" icon={Plus} variant="subtle" onPress={appendItem} />
    </View>
  )
}
