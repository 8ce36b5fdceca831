import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsOnline } from '@/api/useIsOnline'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { ReportChangeButton } from '@/features/links/ReportChangeButton'
import { useToday } from '@/services/ClockProvider'

import { formatDatesAndTown, formatQueueReason } from '../receiptFormats'
import { ReceiptHeading } from '../ReceiptHeading'
import { isReceiptPast, type Receipt } from '../receipts'
import { canRemoveReceipt } from '../removeReceipt'
import { RemoveReceiptButton } from './RemoveReceiptButton'
import { ResubmitButton } from './ResubmitButton'

interface ReceiptProps {
  receipt: Receipt
}

export function ReceiptCard({ receipt }: ReceiptProps): ReactNode {
  const today = useToday()
  return (
    <Card className="gap-2.5 p-4">
      <ReceiptHeading receipt={receipt} />
      {isRefused(receipt) && (
        <View className="rounded-2xl bg-background px-3.5 py-3">
          <StatusText text={receipt.note ?? 'The editor chose not to list this.'} />
        </View>
      )}
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <NextStep receipt={receipt} />
        </View>
        {canRemoveReceipt(receipt, today) && <RemoveReceiptButton receipt={receipt} />}
      </View>
    </Card>
  )
}

/** The receipt's actions or, if it has none, the reason. */
function NextStep({ receipt }: ReceiptProps): ReactNode {
  const isOnline = useIsOnline()
  const today = useToday()
  if (receipt.status === 'queued') return <StatusText text={formatQueueReason(receipt, isOnline)} />
  if (isRefused(receipt)) {
    if (receipt.isReplaced) return <StatusText text="You sent a new version." />
    return <ResubmitButton receipt={receipt} />
  }
  if (isReceiptPast(receipt, today)) return <StatusText text="This date has passed." />
  return <ListingButtons receipt={receipt} />
}

function StatusText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="note" color="body-foreground">
      {text}
    </Text>
  )
}

function ListingButtons({ receipt: { id, status, recordId, values } }: ReceiptProps): ReactNode {
  const { kind, title } = values
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center gap-x-4">
      {status === 'approved' && recordId !== null && (
        <Button
          label="View"
          accessibilityLabel={`View ${kind}: ${title}`}
          variant="subtle"
          size="small"
          onPress={() => router.push(`/${kind}s/${recordId}`)}
          className="my-1"
        />
      )}
      <ReportChangeButton
        title={title}
        referenceLines={[formatDatesAndTown(values), `Submission ${id}`]}
        className="-mx-4"
      />
    </View>
  )
}

function isRefused({ status }: Receipt): boolean {
  return status === 'rejected' || status === 'failed'
}
