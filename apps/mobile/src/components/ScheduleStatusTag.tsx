import type { ReactNode } from 'react'

import type { ScheduleStatus } from '@/api/generated/types.gen'

import { Tag } from './Tag'

export const SCHEDULE_STATUS_LABELS = {
  scheduled: undefined,
  canceled: 'Canceled',
  postponed: 'Postponed',
} as const satisfies Record<ScheduleStatus, string | undefined>

/** Renders nothing if `status` is 'scheduled'. */
export function ScheduleStatusTag({ status }: { status: ScheduleStatus }): ReactNode {
  if (status === 'scheduled') return null
  return <Tag variant="destructive" label={SCHEDULE_STATUS_LABELS[status]} />
}
