import type { TagProps } from '@/components/Tag'
import { useToday } from '@/services/ClockProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { STATUS_TAGS } from './receiptFormats'
import { isReceiptPast, type Receipt, RECEIPTS } from './receipts'

const STATUSES_BY_PRIORITY: Receipt['status'][] = [
  'failed',
  'queued',
  'rejected',
  'approved',
  'sent',
]

/** A tag such as "1 approved" for the highest-priority status among the upcoming submissions. */
export function useSubmissionSummary(): TagProps | undefined {
  const [receipts] = useUserData(RECEIPTS)
  const today = useToday()
  const currentReceipts = receipts.filter(
    (receipt) => !receipt.isReplaced && !receipt.isRemoved && !isReceiptPast(receipt, today),
  )
  for (const status of STATUSES_BY_PRIORITY) {
    const count = currentReceipts.filter((receipt) => receipt.status === status).length
    const { label, variant } = STATUS_TAGS[status]
    if (count > 0) return { label: `${count} ${label.toLowerCase()}`, variant }
  }
  return undefined
}
