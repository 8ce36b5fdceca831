import type { ReactNode } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import { listEditorEvents } from '@/api/generated/sdk.gen'
import type { EditorEvent } from '@/api/generated/types.gen'
import { DateTimeField } from '@/components/form/DateTimeField'
import { FieldRow } from '@/components/form/FieldFrame'
import { TextField } from '@/components/form/TextField'
import { formatDate, formatTime } from '@/domain/dateFormats'
import { splitTimestamp } from '@/domain/islandTime'
import { useToday } from '@/services/ClockProvider'

import { EVENT_TYPE } from '../events/eventType'
import { summarizeEvent } from '../events/summarizeEvent'
import { CollapsibleItem } from '../records/CollapsibleItem'
import { RecordPickerField } from '../records/RecordPickerField'
import type { ScheduleItemValues, WeekendValues } from './weekendValues'

interface ScheduleItemFieldsProps {
  index: number
  onRemove: () => void
}

export function ScheduleItemFields({ index, onRemove }: ScheduleItemFieldsProps): ReactNode {
  const today = useToday()
  const { control, setValue } = useFormContext<WeekendValues>()
  const { errors } = useFormState({ control })
  const path = `schedule.${index}` as const
  const [startDate, endDate, item] = useWatch({ control, name: ['startDate', 'endDate', path] })
  const dateRange = { from: startDate || today, to: endDate || undefined }

  function copyEventDetails(event: EditorEvent): void {
    const startsInWeekend = event.firstDate >= startDate
    const linkedItem: ScheduleItemValues = {
      eventId: event.id,
      title: item.title || event.title,
      day: startsInWeekend ? event.firstDate : item.day,
      time: item.time || (event.allDay ? '' : splitTimestamp(event.startsAt).time),
      place: item.place || event.place,
    }
    setValue(path, linkedItem, { shouldDirty: true })
  }

  return (
    <CollapsibleItem
      title={item.title}
      details={[
        item.day && formatDate(item.day),
        item.time && formatTime(item.time),
        item.place,
        item.eventId && 'Linked',
      ]}
      hasError={Boolean(errors.schedule?.[index])}
      onRemove={onRemove}
    >
      <RecordPickerField
        control={control}
        name={`${path}.eventId`}
        label="Linked event (optional)"
        hint={item.eventId ? undefined : 'Choosing one fills in the rest.'}
        recordType={EVENT_TYPE}
        queryKey={['events', dateRange]}
        loadPage={(query) => listEditorEvents({ query: { ...query, ...dateRange } })}
        summarizeRecord={(event) => summarizeEvent(event, today)}
        emptyMessage="No events are listed on this weekend’s days yet."
        onPick={copyEventDetails}
      />
      <TextField control={control} name={`${path}.title`} label="What’s happening" />
      <FieldRow>
        <DateTimeField
          control={control}
          name={`${path}.day`}
          label="Day"
          mode="date"
          suggestedValue={startDate}
        />
        <DateTimeField
          control={control}
          name={`${path}.time`}
          label="Time (optional)"
          mode="time"
          isClearable
        />
      </FieldRow>
      <TextField
        control={control}
        name={`${path}.place`}
        label="Place (optional)"
        autoCapitalize="words"
      />
    </CollapsibleItem>
  )
}
