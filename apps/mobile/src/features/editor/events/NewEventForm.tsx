import Copy from 'lucide-react-native/icons/copy'
import { type ReactNode, useRef } from 'react'
import { useWatch } from 'react-hook-form'

import { deleteEvent } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'
import { Notice } from '@/components/Notice'
import { EventFields } from '@/features/eventForm/EventFields'
import { toFormFieldName } from '@/features/eventForm/eventFormValues'

import { RecordForm } from '../records/RecordForm'
import type { RecordType } from '../records/RecordType'
import type { SaveRequest } from '../records/useSaveRecord'
import { deleteSeries } from '../series/deleteSeries'
import { SERIES_TYPE } from '../series/seriesType'
import { submitSeries } from '../series/submitSeries'
import { EVENT_TYPE } from './eventType'
import { type EventValues, toCopiedEventValues, toEventValues } from './eventValues'
import { submitEvent } from './submitEvent'
import { useEventForm } from './useEventForm'

/** Creates an event or a series, starting from a copy of `original` if there is one. */
export function NewEventForm({ original }: { original: EditorEvent | undefined }): ReactNode {
  const form = useEventForm(original ? toCopiedEventValues(original) : toEventValues(undefined))
  const isSeries = useWatch({ control: form.control, name: 'recurrence.frequency' }) !== 'never'
  const recordType = isSeries ? SERIES_TYPE : EVENT_TYPE
  const attemptedTypeRef = useRef<RecordType>(null)

  async function saveRecord(request: SaveRequest<EventValues>): Promise<EditorEvent> {
    // A failed attempt may have been stored, and a save of the other type would not replace it.
    if (attemptedTypeRef.current && attemptedTypeRef.current !== recordType) {
      await (isSeries ? deleteEvent({ path: { id: request.id } }) : deleteSeries(request.id))
    }
    attemptedTypeRef.current = recordType
    if (isSeries) return submitSeries(request)
    return submitEvent(request, { scope: 'single', isDirty: true })
  }

  return (
    <RecordForm
      recordType={recordType}
      record={undefined}
      form={form}
      saveRecord={saveRecord}
      toFieldName={toFormFieldName}
      isPublished={false}
    >
      {original && <Notice icon={Copy} message="This is a copy. The original stays as it is." />}
      <EventFields canRepeat />
    </RecordForm>
  )
}
