import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsOnline } from '@/api/useIsOnline'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { ReportChangeButton } from '@/features/links/ReportChangeButton'

import { formatDatesAndTown, formatQueueReason } from '../receiptFormats'
import { ReceiptHeading } from '../ReceiptHeading'
import type { Receipt } from '../receipts'
import { ResubmitButton } from './ResubmitButton'

interface ReceiptProps {
  receipt: Receipt
}

export function ReceiptCard({ receipt }: ReceiptProps): ReactNode {
  const { status } = receipt
  return (
    <Card className="gap-2.5 p-4">
      <ReceiptHeading receipt={receipt} />
      {status === 'queued' && <QueueReason receipt={receipt} />}
      {(status === 'sent' || status === 'approved') && <ListingButtons receipt={receipt} />}
      {(status === 'rejected' || status === 'failed') && <RefusalDetails receipt={receipt} />}
    </Card>
  )
}

function QueueReason({ receipt }: ReceiptProps): ReactNode {
  const isOnline = useIsOnline()
  return (
    <Text variant="note" color="body-foreground">
      {formatQueueReason(receipt, isOnline)}
    </Text>
  )
}

function ListingButtons({ receipt: { id, status, recordId, values } }: ReceiptProps): ReactNode {
  const { kind, title } = values
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between">
      <ReportChangeButton
        title={title}
        referenceLines={[formatDatesAndTown(values), `Submission ${id}`]}
        className="-ml-4"
      />
      {status === 'approved' && recordId !== null && (
        <Button
          label="View"
          accessibilityLabel={`View ${kind}: ${title}`}
          variant="subtle"
          size="small"
          trailingIcon={ChevronRight}
          onPress={() =>
            router.push(kind === 'event' ? `/events/${recordId}` : `/weekends/${recordId}`)
          }
        />
      )}
    </View>
  )
}

function RefusalDetails({ receipt }: ReceiptProps): ReactNode {
  return (
    <>
      <View className="rounded-2xl bg-background px-3.5 py-3">
        <Text variant="note" color="body-foreground">
          {receipt.note ?? 'The editor decided not to list this one.'}
        </Text>
      </View>
      {receipt.isReplaced ? (
        <Text variant="metadata" color="muted-foreground">
          You sent a new version.
        </Text>
      ) : (
        <ResubmitButton receipt={receipt} />
      )}
    </>
  )
}
