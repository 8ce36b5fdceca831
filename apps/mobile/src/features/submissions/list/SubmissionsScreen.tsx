import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ListScreen } from '@/components/screens/ListScreen'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useUserData } from '@/storage/UserDataProvider'

import { isReceiptListed, RECEIPTS } from '../receipts'
import { useReceiptRefresh } from '../useSubmissionSync'
import { ReceiptCard } from './ReceiptCard'

export function SubmissionsScreen(): ReactNode {
  useScreenView('submissions')
  useReceiptRefresh()
  const [storedReceipts] = useUserData(RECEIPTS)
  const receipts = storedReceipts.filter(isReceiptListed).reverse()
  return (
    <ListScreen
      title="My submissions"
      parentHref="/more"
      actions={
        receipts.length > 0 && (
          <IconButton icon={Plus} accessibilityLabel="New submission" onPress={openSubmitForm} />
        )
      }
      items={receipts}
      keyExtractor={(receipt) => receipt.id}
      renderItem={(receipt) => <ReceiptCard receipt={receipt} />}
      fallback={
        <EmptyState
          illustrationKey="lanterns"
          title="Nothing sent yet"
          message="Know of something happening? Send it in and follow it here."
          action={{ label: 'Submit an event', onPress: openSubmitForm }}
        />
      }
    />
  )
}

function openSubmitForm(): void {
  router.navigate('/submit')
}
