import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { SingleChipField } from '@/components/form/ChipFields'
import { DateTimeField } from '@/components/form/DateTimeField'
import { FieldRow } from '@/components/form/FieldFrame'
import { useRevalidateOnChange } from '@/components/form/useRevalidateOnChange'
import { TOWN_OPTIONS } from '@/domain/towns'

import { DescriptionField, TitleField, WebsiteField } from './fields/TextFields'
import type { WeekendFormValues } from './weekendFormValues'

const WEEKEND_TOWN_OPTIONS = [{ value: null, label: 'Island-wide' }, ...TOWN_OPTIONS]

/** Requires a `FormProvider` whose values extend `WeekendFormValues`. */
export function WeekendFields(): ReactNode {
  const { control } = useFormContext<WeekendFormValues>()
  const startDate = useWatch({ control, name: 'startDate' })
  useRevalidateOnChange()
  return (
    <>
      <TitleField placeholder="A fair, a festival, a derby…" />
      <FieldRow>
        <DateTimeField control={control} name="startDate" label="First day" mode="date" />
        <DateTimeField
          control={control}
          name="endDate"
          label="Last day"
          mode="date"
          suggestedValue={startDate}
        />
      </FieldRow>
      <SingleChipField control={control} name="town" label="Town" options={WEEKEND_TOWN_OPTIONS} />
      <WebsiteField />
      <DescriptionField />
    </>
  )
}
