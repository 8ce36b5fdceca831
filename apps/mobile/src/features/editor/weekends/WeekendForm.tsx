import { zodResolver } from '@hookform/resolvers/zod'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { deleteWeekend, saveWeekend } from '@/api/generated/sdk.gen'
import type { EditorWeekend } from '@/api/generated/types.gen'
import { Notice } from '@/components/Notice'
import { useMaxEventDate } from '@/features/config/queries'
import { WeekendFields } from '@/features/eventForm/WeekendFields'

import { CoverField } from '../images/CoverField'
import { applyIntent, getInitialStatus } from '../listings/reviewStatus'
import { ScheduleStatusFields } from '../listings/ScheduleStatusFields'
import { DeleteButton } from '../records/DeleteButton'
import { RecordForm } from '../records/RecordForm'
import type { SaveRequest } from '../records/useSaveRecord'
import { FeatureFields } from './FeatureFields'
import { ScheduleField } from './ScheduleField'
import { WEEKEND_TYPE } from './weekendType'
import {
  createWeekendSchema,
  toWeekendInput,
  toWeekendValues,
  type WeekendValues,
} from './weekendValues'

export function WeekendForm({ record }: { record: EditorWeekend | undefined }): ReactNode {
  const form = useForm({
    resolver: zodResolver(createWeekendSchema(useMaxEventDate())),
    defaultValues: toWeekendValues(record),
  })
  return (
    <RecordForm
      recordType={WEEKEND_TYPE}
      record={record}
      form={form}
      saveRecord={saveRecord}
      isPublished={record?.status === 'approved'}
      deleteButton={
        record && (
          <DeleteButton
            label="Delete weekend"
            consequence="Its schedule is deleted too. Linked events stay on the calendar."
            deleteRecord={() => deleteWeekend({ path: { id: record.id } })}
          />
        )
      }
    >
      {record?.status === 'pending' && record.hasProjectedDates && (
        <Notice
          icon={CalendarClock}
          message="These dates are projected from past years. Check them with the organizer."
        />
      )}
      <WeekendFields />
      <CoverField />
      <FeatureFields />
      <ScheduleField />
      {record && <ScheduleStatusFields />}
    </RecordForm>
  )
}

async function saveRecord(request: SaveRequest<WeekendValues>): Promise<EditorWeekend> {
  const { id, updatedAt, values, intent } = request
  const body = { ...toWeekendInput(values), status: getInitialStatus(intent), updatedAt }
  const { data: weekend } = await saveWeekend({ path: { id }, body })
  await applyIntent(intent, [weekend])
  return weekend
}
