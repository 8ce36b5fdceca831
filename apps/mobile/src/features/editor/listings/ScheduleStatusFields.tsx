import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import type { ScheduleStatus } from '@/api/generated/types.gen'
import { zScheduleStatus } from '@/api/generated/zod.gen'
import { SingleChipField } from '@/components/form/ChipFields'
import { TextField } from '@/components/form/TextField'
import { SCHEDULE_STATUS_LABELS } from '@/components/ScheduleStatusTag'
import { SectionHeader } from '@/components/SectionHeader'

import type { ScheduleStatusValues } from './scheduleStatusValues'

const STATUS_OPTIONS = zScheduleStatus.options.map((status) => ({
  value: status,
  label: SCHEDULE_STATUS_LABELS[status] ?? 'Going ahead',
}))

const STATUS_HINTS: Partial<Record<ScheduleStatus, string>> = {
  canceled: 'It stays listed, so visitors find out.',
  postponed: 'For when there’s no new date yet. If there is one, change the date instead.',
}

export function ScheduleStatusFields(): ReactNode {
  const { control } = useFormContext<ScheduleStatusValues>()
  const status = useWatch({ control, name: 'scheduleStatus' })
  return (
    <>
      <SectionHeader title="Change of plans" />
      <SingleChipField
        control={control}
        name="scheduleStatus"
        label="Status"
        hint={STATUS_HINTS[status]}
        options={STATUS_OPTIONS}
      />
      <TextField
        control={control}
        name="scheduleStatusNote"
        label="Status note (optional)"
        placeholder="Tell visitors what changed"
      />
    </>
  )
}
