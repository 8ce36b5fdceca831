import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

import type { PublicEvent, PublicWeekend } from '@/api/generated/types.gen'

import { Notice } from './Notice'

/** Renders nothing if `record.scheduleStatusNote` is null. */
export function ScheduleStatusNotice({
  record,
}: {
  record: PublicEvent | PublicWeekend
}): ReactNode {
  if (record.scheduleStatusNote === null) return null
  return (
    <Notice
      icon={Info}
      message={record.scheduleStatusNote}
      variant={record.scheduleStatus === 'scheduled' ? 'accent' : 'destructive'}
    />
  )
}
