import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ListScreen } from '@/components/screens/ListScreen'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useUserData } from '@/storage/UserDataProvider'

import { type Receipt, RECEIPTS } from '../receipts'
import { useReceiptRefresh } from '../useSubmissionSync'
import { ReceiptCard } from './ReceiptCard'

export function SubmissionsScreen(): ReactNode {
  useScreenView('submissions')
  useReceiptRefresh()
  const [receipts] = useUserData(RECEIPTS)
  return (
    <ListScreen
      title="My submissions"
      parentHref="/more"
      actions={
        receipts.length > 0 && (
          <IconButton icon={Plus} accessibilityLabel="New submission" onPress={openSubmitForm} />
        )
      }
      items={receipts.filter(isListed).reverse()}
      keyExtractor={(receipt) => receipt.id}
      renderItem={(receipt) => <ReceiptCard receipt={receipt} />}
      fallback={
        <EmptyState
          illustrationKey="lanterns"
          title="Nothing sent yet"
          message="Know of something happening? Send it in, and follow its review here."
          action={{ label: 'Submit an event', onPress: openSubmitForm }}
        />
      }
    />
  )
}

/** A replaced receipt stays listed if it reached the editor, who can undo the rejection. */
function isListed({ status, isReplaced }: Receipt): boolean {
  return !(isReplaced && status === 'failed')
}

function openSubmitForm(): void {
  router.navigate('/submit')
}
