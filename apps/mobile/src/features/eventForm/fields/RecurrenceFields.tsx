import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { SingleChipField } from '@/components/form/ChipFields'
import { DateTimeField } from '@/components/form/DateTimeField'
import { useMaxEventDate } from '@/features/config/queries'

import type { EventFormValues } from '../eventFormValues'
import { fitsBothMonthlyModes, getWeekdays, listRuleDates } from '../recurrence'
import { formatMonthlyWeekday, formatRecurrence } from '../recurrenceFormats'
import { OccurrencePreview } from './OccurrencePreview'
import { WeekdayPicker } from './WeekdayPicker'

/** The details of the chosen frequency, and the dates that it yields. */
export function RecurrenceFields(): ReactNode {
  const { control, setValue } = useFormContext<EventFormValues>()
  const [startDate, recurrence] = useWatch({ control, name: ['startDate', 'recurrence'] })
  const maxEventDate = useMaxEventDate()
  const { frequency, untilDate, skippedDates } = recurrence
  if (frequency === 'never') return null

  const hasStartDate = startDate !== ''
  const ruleDates =
    hasStartDate && untilDate <= maxEventDate ? listRuleDates(startDate, recurrence) : []

  return (
    <>
      {hasStartDate && (frequency === 'weekly' || frequency === 'biweekly') && (
        <WeekdayPicker
          weekdays={getWeekdays(startDate, recurrence)}
          onChange={(weekdays) => setValue('recurrence.weekdays', weekdays, { shouldDirty: true })}
        />
      )}
      {hasStartDate && frequency === 'monthly' && fitsBothMonthlyModes(startDate) && (
        <SingleChipField
          control={control}
          name="recurrence.monthlyMode"
          label="On the"
          options={[
            { value: 'ordinal', label: formatMonthlyWeekday(startDate, 'ordinal') },
            { value: 'last', label: formatMonthlyWeekday(startDate, 'last') },
          ]}
        />
      )}
      <DateTimeField
        control={control}
        name="recurrence.untilDate"
        label="Until"
        mode="date"
        suggestedValue={startDate}
      />
      {ruleDates.length > 0 && (
        <OccurrencePreview
          ruleText={formatRecurrence(startDate, recurrence)}
          dates={ruleDates}
          skippedDates={skippedDates}
          onSkippedDatesChange={(dates) =>
            setValue('recurrence.skippedDates', dates, { shouldDirty: true })
          }
        />
      )}
    </>
  )
}
