import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { deleteSponsor, saveSponsor } from '@/api/generated/sdk.gen'
import type { EditorSponsor } from '@/api/generated/types.gen'
import { formatDate } from '@/domain/dateFormats'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'

import { DeleteButton } from '../records/DeleteButton'
import { RecordForm } from '../records/RecordForm'
import type { SaveRequest } from '../records/useSaveRecord'
import { SponsorFields } from './SponsorFields'
import { SPONSOR_TYPE } from './sponsorType'
import { endActiveDates, sponsorSchema, type SponsorValues, toSponsorValues } from './sponsorValues'

export function SponsorForm({ record }: { record: EditorSponsor | undefined }): ReactNode {
  const { dialogs } = useServices()
  const today = useToday()
  const form = useForm({
    resolver: zodResolver(sponsorSchema),
    defaultValues: toSponsorValues(record, today),
  })
  const isActive = record !== undefined && record.activeFrom <= today && today <= record.activeTo

  function confirmUnpublish(): Promise<boolean> {
    const lastDayText = formatDate(form.getValues('activeTo'), 'monthDayYear')
    return dialogs.requestConfirmation({
      title: 'Unpublish this sponsor?',
      message: `Its last day changes from ${lastDayText} to yesterday. To show it again, give it new dates.`,
      confirmLabel: 'Unpublish',
      cancelLabel: 'Keep showing',
      isDestructive: true,
    })
  }

  async function saveRecord(request: SaveRequest<SponsorValues>): Promise<EditorSponsor> {
    const { id, updatedAt, intent } = request
    const values = intent === 'unpublish' ? endActiveDates(request.values, today) : request.values
    return (await saveSponsor({ path: { id }, body: { ...values, updatedAt } })).data
  }

  return (
    <RecordForm
      recordType={SPONSOR_TYPE}
      record={record}
      form={form}
      saveRecord={saveRecord}
      // An inactive sponsor has no Publish button: saving new dates publishes it.
      isPublished={isActive ? true : undefined}
      confirmUnpublish={confirmUnpublish}
      deleteButton={
        record && (
          <DeleteButton
            label="Delete sponsor"
            consequence="Its banner disappears everywhere, including from the weekends it sponsors."
            deleteRecord={() => deleteSponsor({ path: { id: record.id } })}
          />
        )
      }
    >
      <SponsorFields />
    </RecordForm>
  )
}
