import Moon from 'lucide-react-native/icons/moon'
import type { ReactNode } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { DateTimeField } from '@/components/form/DateTimeField'
import { ErrorMessage, FieldRow } from '@/components/form/FieldFrame'
import { shiftDate } from '@/domain/dates'

import type { EventFormValues } from '../eventFormValues'

export function TimeFields(): ReactNode {
  const { control, setValue } = useFormContext<EventFormValues>()
  const { errors } = useFormState({ control })
  const [startDate, startTime, endDate, endTime] = useWatch({
    control,
    name: ['startDate', 'startTime', 'endDate', 'endTime'],
  })
  const endsOnStartDate = endDate === '' || endDate === startDate
  const canEndNextDay = endsOnStartDate && endTime !== '' && endTime <= startTime

  return (
    <View className="gap-1.5">
      <FieldRow>
        <DateTimeField
          control={control}
          name="startTime"
          label="Starts"
          mode="time"
          isErrorHidden
        />
        <DateTimeField
          control={control}
          name="endTime"
          label="Ends"
          placeholder="Optional"
          mode="time"
          suggestedValue={startTime}
          isClearable
          isErrorHidden
        />
      </FieldRow>
      <ErrorMessage message={errors.startTime?.message ?? errors.endTime?.message} />
      {errors.endTime && canEndNextDay && (
        <Button
          label="Ends the next day"
          icon={Moon}
          variant="subtle"
          size="small"
          onPress={() => setValue('endDate', shiftDate(startDate, 1), { shouldDirty: true })}
          className="mt-1 self-start"
        />
      )}
    </View>
  )
}
