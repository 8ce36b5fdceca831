import { zodResolver } from '@hookform/resolvers/zod'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { deleteVenue, saveVenue } from '@/api/generated/sdk.gen'
import type { PublicVenue } from '@/api/generated/types.gen'
import { SingleChipField } from '@/components/form/ChipFields'
import { TextField } from '@/components/form/TextField'
import { TOWN_OPTIONS } from '@/domain/towns'

import { DeleteButton } from '../records/DeleteButton'
import { RecordForm } from '../records/RecordForm'
import type { SaveRequest } from '../records/useSaveRecord'
import { PinPreview } from './PinPreview'
import { VENUE_TYPE } from './venueType'
import {
  toVenueFieldName,
  toVenueInput,
  toVenueValues,
  venueSchema,
  type VenueValues,
} from './venueValues'

export function VenueForm({ record }: { record: PublicVenue | undefined }): ReactNode {
  const form = useForm({ resolver: zodResolver(venueSchema), defaultValues: toVenueValues(record) })
  const { control } = form
  return (
    <RecordForm
      recordType={VENUE_TYPE}
      record={record}
      form={form}
      saveRecord={saveRecord}
      toFieldName={toVenueFieldName}
      deleteButton={
        record && (
          <DeleteButton
            label="Delete venue"
            consequence="Its events keep their place and address."
            deleteRecord={() => deleteVenue({ path: { id: record.id } })}
          />
        )
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="A hall, a farm…"
        autoCapitalize="words"
      />
      <SingleChipField control={control} name="town" label="Town" options={TOWN_OPTIONS} />
      <TextField
        control={control}
        name="address"
        label="Address (optional)"
        placeholder="Number and street"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates (optional)"
        hint="Copy them from a pin in your maps app."
        placeholder="Latitude, longitude"
        icon={MapPin}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <PinPreview />
      <TextField
        control={control}
        name="aliases"
        label="Other names (optional)"
        hint="They help match imported events."
        placeholder="One per line"
        autoCapitalize="words"
        multiline
      />
    </RecordForm>
  )
}

async function saveRecord({
  id,
  updatedAt,
  values,
}: SaveRequest<VenueValues>): Promise<PublicVenue> {
  return (await saveVenue({ path: { id }, body: { ...toVenueInput(values), updatedAt } })).data
}
