import Check from 'lucide-react-native/icons/check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Send from 'lucide-react-native/icons/send'

import type { TagProps } from '@/components/Tag'
import { formatDate, formatDateRange } from '@/domain/dateFormats'
import { joinParts } from '@/domain/textFormats'
import { TOWN_NAMES } from '@/domain/towns'
import { formatRecurrence } from '@/features/eventForm/recurrenceFormats'

import type { Receipt } from './receipts'
import { listSeriesDates, type SubmissionValues } from './submissionValues'

export const STATUS_TAGS: Record<Receipt['status'], TagProps> = {
  queued: { label: 'Queued', icon: CloudOff, variant: 'neutral' },
  sent: { label: 'Sent', icon: Send, variant: 'neutral' },
  approved: { label: 'Approved', icon: Check, variant: 'accent' },
  rejected: { label: 'Rejected', variant: 'destructive' },
  failed: { label: 'Not sent', variant: 'destructive' },
}

/** "Thu, Jul 22 · Oak Bluffs" or "Tuesdays from Jul 13 · Chilmark" */
export function formatDatesAndTown(values: SubmissionValues): string {
  const { startDate, endDate, recurrence, town } = values
  const firstSeriesDate = listSeriesDates(values)?.[0]
  const dateText = firstSeriesDate
    ? `${formatRecurrence(startDate, recurrence)} from ${formatDate(firstSeriesDate, 'monthDay')}`
    : formatDateRange(startDate, endDate || startDate)
  return joinParts([dateText, town && TOWN_NAMES[town]])
}

export function formatQueueReason({ note }: Receipt, isOnline: boolean): string {
  if (!isOnline) return 'We’ll send it as soon as you’re back online.'
  if (note) return 'Today’s limit has been reached. We’ll send it when you open Tidings tomorrow.'
  return 'It hasn’t reached us yet. We’ll try again each time you open Tidings.'
}
