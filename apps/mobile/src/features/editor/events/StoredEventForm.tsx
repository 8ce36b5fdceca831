import Repeat from 'lucide-react-native/icons/repeat'
import { type ReactNode, useState } from 'react'

import { deleteEvent } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'
import { ChipGroup } from '@/components/form/ChipGroup'
import { FieldFrame } from '@/components/form/FieldFrame'
import type { Option } from '@/components/Option'
import { EventFields } from '@/features/eventForm/EventFields'
import { toFormFieldName } from '@/features/eventForm/eventFormValues'

import { ScheduleStatusFields } from '../listings/ScheduleStatusFields'
import { DeleteButton } from '../records/DeleteButton'
import { RecordForm } from '../records/RecordForm'
import { useConfirmDiscard } from '../records/useConfirmDiscard'
import { EVENT_TYPE } from './eventType'
import { toEventValues } from './eventValues'
import { type EventScope, submitEvent } from './submitEvent'
import { useEventForm } from './useEventForm'

const SCOPE_OPTIONS: Option<EventScope>[] = [
  { value: 'single', label: 'This date' },
  { value: 'following', label: 'This and later dates', icon: Repeat },
]

const DELETE_LABELS: Record<EventScope, string> = {
  single: 'Delete this date',
  following: 'Delete this and later dates',
}

interface StoredEventFormProps {
  event: EditorEvent
  onDuplicate: () => void
}

export function StoredEventForm({ event, onDuplicate }: StoredEventFormProps): ReactNode {
  const form = useEventForm(toEventValues(event))
  const [scope, setScope] = useState<EventScope>('single')
  const { isDirty } = form.formState
  const confirmDiscard = useConfirmDiscard(isDirty)

  async function duplicateEvent(): Promise<void> {
    if (await confirmDiscard()) onDuplicate()
  }

  return (
    <RecordForm
      recordType={EVENT_TYPE}
      record={event}
      form={form}
      saveRecord={(request) => submitEvent(request, { scope, isDirty })}
      toFieldName={toFormFieldName}
      isPublished={event.status === 'approved'}
      onDuplicate={duplicateEvent}
      deleteButton={
        <DeleteButton
          label={event.seriesId ? DELETE_LABELS[scope] : 'Delete event'}
          consequence="If it was called off, mark it Canceled instead, so that visitors find out."
          deleteRecord={() => deleteEvent({ path: { id: event.id }, query: { scope } })}
        />
      }
    >
      {event.seriesId !== null && (
        <FieldFrame label="This event repeats. Apply changes to">
          <ChipGroup
            accessibilityLabel="Apply changes to"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        </FieldFrame>
      )}
      <EventFields canRepeat={false} />
      <ScheduleStatusFields />
    </RecordForm>
  )
}
