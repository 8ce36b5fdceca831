import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useIsOnline } from '@/api/useIsOnline'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { FormScreen } from '@/components/screens/FormScreen'
import { useIsDetailPane } from '@/components/screens/SplitView'
import { useAnnouncement } from '@/services/accessibility'

import { formatQueueReason } from '../receiptFormats'
import { ReceiptHeading } from '../ReceiptHeading'
import type { Receipt } from '../receipts'

interface SubmitConfirmationProps {
  receipt: Receipt
  onSubmitAnother: () => void
}

interface Outcome {
  illustrationKey: string
  title: string
  message: string
}

/** Follows `receipt`, which a reconnect can settle while this screen is open. */
export function SubmitConfirmation({
  receipt,
  onSubmitAnother,
}: SubmitConfirmationProps): ReactNode {
  const isDetailPane = useIsDetailPane()
  const outcome = describeOutcome(receipt, useIsOnline())
  useAnnouncement(outcome.title)

  function openSubmissions(): void {
    // In a detail pane, the current route is the tab, which must stay in the history.
    if (isDetailPane) router.push('/submissions')
    else router.dismissTo('/submissions')
  }

  return (
    <FormScreen
      title="Submit an event"
      parentHref="/more"
      footer={<Button label="My submissions" onPress={openSubmissions} className="grow" />}
    >
      <View className="w-full max-w-[420px] grow justify-center gap-1 self-center">
        {/* Without this view, EmptyState would grow and push the card away. */}
        <View className="-mb-6">
          <EmptyState {...outcome} />
        </View>
        <Card className="p-4">
          <ReceiptHeading receipt={receipt} />
        </Card>
        <Button
          label="Submit another"
          icon={Plus}
          variant="plain"
          size="medium"
          onPress={onSubmitAnother}
          className="self-center"
        />
      </View>
    </FormScreen>
  )
}

function describeOutcome(receipt: Receipt, isOnline: boolean): Outcome {
  switch (receipt.status) {
    case 'queued':
      return {
        illustrationKey: 'harbor',
        title: 'Saved on your phone',
        message: formatQueueReason(receipt, isOnline),
      }
    case 'failed':
      return {
        illustrationKey: 'cliffs',
        title: 'This needs a change',
        message: 'Open My submissions to see why, and to send it again.',
      }
    default:
      return {
        illustrationKey: 'ferry',
        title: 'Sent for review',
        message: 'Thank you! An editor checks every date before it appears.',
      }
  }
}
