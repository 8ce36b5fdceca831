import type { ReactNode } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import { listEditorSponsors } from '@/api/generated/sdk.gen'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { useToday } from '@/services/ClockProvider'

import { RecordPickerField } from '../records/RecordPickerField'
import { SPONSOR_TYPE } from '../sponsors/sponsorType'
import { summarizeSponsor } from '../sponsors/summarizeSponsor'
import type { WeekendValues } from './weekendValues'

export function FeatureFields(): ReactNode {
  const today = useToday()
  const { control } = useFormContext<WeekendValues>()
  const { errors } = useFormState({ control })
  const isFeatured = useWatch({ control, name: 'featured' })
  return (
    <>
      <SwitchField
        control={control}
        name="featured"
        label="Featured"
        hint="In the Weekends carousel"
      />
      {(isFeatured || errors.featureOrder) && (
        <TextField
          control={control}
          name="featureOrder"
          label="Order in the carousel"
          hint="Lowest first. Ties go by date."
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <RecordPickerField
        control={control}
        name="sponsorId"
        label="Sponsor (optional)"
        recordType={SPONSOR_TYPE}
        queryKey={['sponsors']}
        loadPage={(query) => listEditorSponsors({ query })}
        summarizeRecord={(sponsor) => summarizeSponsor(sponsor, today)}
        emptyMessage="No sponsors yet. Add one under Sponsors, then choose it here."
      />
    </>
  )
}
