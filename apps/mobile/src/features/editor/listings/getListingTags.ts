import type { EditorEvent } from '@/api/generated/types.gen'
import { SCHEDULE_STATUS_LABELS } from '@/components/ScheduleStatusTag'
import type { TagProps } from '@/components/Tag'

import { UNPUBLISHED_TAG } from '../records/RecordRow'

/** The tags of an event or a weekend in the editor's lists. */
export function getListingTags(
  { status, scheduleStatus }: Pick<EditorEvent, 'status' | 'scheduleStatus'>,
  { isPast }: { isPast: boolean },
): TagProps[] {
  const scheduleLabel = SCHEDULE_STATUS_LABELS[scheduleStatus]
  const tags: TagProps[] = []
  if (status === 'pending') tags.push(UNPUBLISHED_TAG)
  if (status === 'rejected') tags.push({ label: 'Rejected', variant: 'destructive' })
  if (scheduleLabel) tags.push({ label: scheduleLabel, variant: 'destructive' })
  if (isPast) tags.push({ label: 'Past', variant: 'neutral' })
  return tags
}
