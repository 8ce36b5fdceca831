import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { deleteGuide, saveGuide } from '@/api/generated/sdk.gen'
import type { EditorGuide } from '@/api/generated/types.gen'
import { MultipleChipField, SingleChipField } from '@/components/form/ChipFields'
import { TextField } from '@/components/form/TextField'
import { GUIDE_CATEGORY_OPTIONS } from '@/features/guides/guideCategories'

import { CoverField } from '../images/CoverField'
import { DeleteButton } from '../records/DeleteButton'
import { RecordForm } from '../records/RecordForm'
import type { SaveRequest } from '../records/useSaveRecord'
import { BodyField } from './BodyField'
import { GUIDE_TYPE } from './guideType'
import { guideSchema, type GuideValues, toGuideInput, toGuideValues } from './guideValues'
import { PlacesField } from './PlacesField'
import { SEASON_OPTIONS } from './seasonNames'

export function GuideForm({ record }: { record: EditorGuide | undefined }): ReactNode {
  const form = useForm({ resolver: zodResolver(guideSchema), defaultValues: toGuideValues(record) })
  const { control } = form
  const isPublished = record?.published ?? false

  async function saveRecord(request: SaveRequest<GuideValues>): Promise<EditorGuide> {
    const { id, updatedAt, values, intent } = request
    const published = intent === 'save' ? isPublished : intent === 'publish'
    const body = { ...toGuideInput(values), published, updatedAt }
    return (await saveGuide({ path: { id }, body })).data
  }

  return (
    <RecordForm
      recordType={GUIDE_TYPE}
      record={record}
      form={form}
      saveRecord={saveRecord}
      isPublished={isPublished}
      deleteButton={
        record && (
          <DeleteButton
            label="Delete guide"
            consequence="To keep its text and only hide it, unpublish it instead."
            deleteRecord={() => deleteGuide({ path: { id: record.id } })}
          />
        )
      }
    >
      <TextField control={control} name="title" label="Title" placeholder="What’s it about?" />
      <SingleChipField
        control={control}
        name="category"
        label="Kind"
        options={GUIDE_CATEGORY_OPTIONS}
      />
      <MultipleChipField
        control={control}
        name="seasons"
        label="Seasons"
        hint="It’s listed first during these seasons."
        options={SEASON_OPTIONS}
      />
      <BodyField />
      <TextField
        control={control}
        name="authorName"
        label="Author (optional)"
        autoCapitalize="words"
      />
      <CoverField />
      <PlacesField />
    </RecordForm>
  )
}
