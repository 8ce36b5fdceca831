import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { FieldRow } from '@/components/form/FieldFrame'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { useRevalidateOnChange } from '@/components/form/useRevalidateOnChange'
import { EVENT_CATEGORY_OPTIONS } from '@/features/events/eventCategories'

import type { EventFormValues } from './eventFormValues'
import { LocationFields } from './fields/LocationFields'
import { PeriodFields } from './fields/PeriodFields'
import { DescriptionField, TitleField, WebsiteField } from './fields/TextFields'

/** Requires a `FormProvider` whose values extend `EventFormValues`. */
export function EventFields({ canRepeat }: { canRepeat: boolean }): ReactNode {
  const { control } = useFormContext<EventFormValues>()
  useRevalidateOnChange()
  return (
    <>
      <TitleField placeholder="What’s happening?" />
      <PeriodFields canRepeat={canRepeat} />
      <LocationFields />
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label="Kind"
          options={EVENT_CATEGORY_OPTIONS}
        />
        <TextField
          control={control}
          name="priceText"
          label="Price (optional)"
          placeholder="Free, $15…"
        />
      </FieldRow>
      <WebsiteField />
      <TextField
        control={control}
        name="phone"
        label="Phone (optional)"
        placeholder="Shown publicly"
        icon={Phone}
        inputMode="tel"
      />
      <DescriptionField />
    </>
  )
}
