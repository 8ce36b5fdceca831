import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { DateTimeField } from '@/components/form/DateTimeField'
import { FieldFrame, FieldRow } from '@/components/form/FieldFrame'
import { SelectField } from '@/components/form/SelectField'
import { SwitchField } from '@/components/form/SwitchField'
import type { Option } from '@/components/Option'
import { countDaysBetween, type IsoDate, shiftDate } from '@/domain/dates'

import type { EventFormValues } from '../eventFormValues'
import type { Frequency } from '../recurrence'
import { RecurrenceFields } from './RecurrenceFields'
import { TimeFields } from './TimeFields'

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'never', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Monthly' },
]

export function PeriodFields({ canRepeat }: { canRepeat: boolean }): ReactNode {
  const { control, setValue } = useFormContext<EventFormValues>()
  const [allDay, startDate, endDate] = useWatch({
    control,
    name: ['allDay', 'startDate', 'endDate'],
  })

  function preserveDuration(nextStartDate: IsoDate): void {
    if (!startDate || endDate < startDate) return
    const dayCount = countDaysBetween(startDate, endDate)
    setValue('endDate', shiftDate(nextStartDate, dayCount), { shouldDirty: true })
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          control={control}
          name="startDate"
          label="Date"
          mode="date"
          onPick={preserveDuration}
        />
        {canRepeat && (
          <SelectField
            control={control}
            name="recurrence.frequency"
            label="Repeats"
            options={FREQUENCY_OPTIONS}
          />
        )}
      </FieldRow>
      <RecurrenceFields />
      {!allDay && <TimeFields />}
      <FieldRow>
        <FieldFrame label="No set time?">
          <SwitchField control={control} name="allDay" label="All day" />
        </FieldFrame>
        <DateTimeField
          control={control}
          name="endDate"
          label="End date (optional)"
          mode="date"
          suggestedValue={startDate}
          isClearable
        />
      </FieldRow>
    </>
  )
}
