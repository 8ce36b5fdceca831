import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { SingleChipField } from '@/components/form/ChipFields'
import { DateTimeField } from '@/components/form/DateTimeField'
import { FieldRow } from '@/components/form/FieldFrame'
import { TextField, URL_INPUT_PROPS } from '@/components/form/TextField'
import { useRevalidateOnChange } from '@/components/form/useRevalidateOnChange'

import { BannerField } from './BannerField'
import { SPONSOR_SLOT_OPTIONS } from './sponsorSlots'
import type { SponsorValues } from './sponsorValues'

export function SponsorFields(): ReactNode {
  const { control } = useFormContext<SponsorValues>()
  const activeFrom = useWatch({ control, name: 'activeFrom' })
  useRevalidateOnChange()
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="A local business"
        autoCapitalize="words"
      />
      <BannerField />
      <TextField
        control={control}
        name="linkUrl"
        label="Website"
        placeholder="example.com"
        hint="Where a tap on the banner leads."
        {...URL_INPUT_PROPS}
      />
      <FieldRow>
        <DateTimeField control={control} name="activeFrom" label="First day" mode="date" />
        <DateTimeField
          control={control}
          name="activeTo"
          label="Last day"
          mode="date"
          suggestedValue={activeFrom}
        />
      </FieldRow>
      <SingleChipField
        control={control}
        name="slot"
        label="Tab"
        hint="Where visitors see the banner."
        options={SPONSOR_SLOT_OPTIONS}
      />
    </>
  )
}
