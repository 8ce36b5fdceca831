import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { deleteImportSource, listEditorVenues, saveImportSource } from '@/api/generated/sdk.gen'
import type { EditorImportSource, PublicVenue } from '@/api/generated/types.gen'
import { SingleChipField } from '@/components/form/ChipFields'
import { SelectField } from '@/components/form/SelectField'
import { TextField, URL_INPUT_PROPS } from '@/components/form/TextField'
import { DeleteButton } from '@/features/editor/records/DeleteButton'
import { RecordForm } from '@/features/editor/records/RecordForm'
import { RecordPickerField } from '@/features/editor/records/RecordPickerField'
import type { SaveRequest } from '@/features/editor/records/useSaveRecord'
import { summarizeVenue } from '@/features/editor/venues/summarizeVenue'
import { VENUE_TYPE } from '@/features/editor/venues/venueType'

import { DEFAULT_CATEGORY_FIELD, DEFAULT_TOWN_FIELD } from '../defaultFields'
import { useRefreshSource } from './queries'
import { SOURCE_TYPE } from './sourceType'
import { sourceSchema, type SourceValues, toSourceInput, toSourceValues } from './sourceValues'

export function SourceForm({ record }: { record: EditorImportSource | undefined }): ReactNode {
  const form = useForm({
    resolver: zodResolver(sourceSchema),
    defaultValues: toSourceValues(record),
  })
  const { control } = form
  const venueId = useWatch({ control, name: 'venueId' })
  const refresh = useRefreshSource()

  function copyVenueDetails(venue: PublicVenue): void {
    form.setValue('town', venue.town, { shouldValidate: true })
    if (!form.getValues('name').trim()) form.setValue('name', venue.name, { shouldValidate: true })
  }

  async function saveRecord({
    id,
    updatedAt,
    values,
  }: SaveRequest<SourceValues>): Promise<EditorImportSource> {
    const body = { ...toSourceInput(values), updatedAt }
    const { data: source } = await saveImportSource({ path: { id }, body })
    // Saving does not fetch the feed, and the next scheduled refresh can be 15 minutes later.
    if (source.url !== record?.url) refresh.mutate(id)
    return source
  }

  return (
    <RecordForm
      recordType={SOURCE_TYPE}
      record={record}
      form={form}
      saveRecord={saveRecord}
      deleteButton={
        record && (
          <DeleteButton
            label="Delete source"
            consequence="Its events stay, but they’ll no longer follow the venue’s calendar."
            deleteRecord={() => deleteImportSource({ path: { id: record.id } })}
          />
        )
      }
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="url"
        label="Calendar address"
        hint="Copy the iCal or Subscribe link on the venue’s site."
        placeholder="https:// or webcal://"
        {...URL_INPUT_PROPS}
      />
      <RecordPickerField
        control={control}
        name="venueId"
        label="Default venue (optional)"
        hint="For events that name only a room, or no place at all."
        recordType={VENUE_TYPE}
        queryKey={['venues']}
        loadPage={(query) => listEditorVenues({ query })}
        summarizeRecord={summarizeVenue}
        emptyMessage="No venues yet. Add one under Venues, then choose it here."
        onPick={copyVenueDetails}
      />
      {venueId === null && <SingleChipField control={control} {...DEFAULT_TOWN_FIELD} />}
      <SelectField control={control} {...DEFAULT_CATEGORY_FIELD} />
    </RecordForm>
  )
}
