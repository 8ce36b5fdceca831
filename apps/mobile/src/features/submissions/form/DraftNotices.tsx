import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import MessageSquare from 'lucide-react-native/icons/message-square'
import type { ReactNode } from 'react'

import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/services/accessibility'
import { useUserData } from '@/storage/UserDataProvider'

import { type Draft, DRAFT_ERROR_MESSAGE } from '../draft'
import { MAX_DAILY_SUBMISSION_COUNT, RECEIPTS } from '../receipts'

const DAILY_LIMIT_MESSAGE = `You can send ${MAX_DAILY_SUBMISSION_COUNT} submissions a day. We’ll keep this draft for tomorrow.`

interface DraftNoticesProps {
  draft: Draft
  isLimitReached: boolean
  hasAutosaveFailed: boolean
}

export function DraftNotices({
  draft,
  isLimitReached,
  hasAutosaveFailed,
}: DraftNoticesProps): ReactNode {
  const [receipts] = useUserData(RECEIPTS)
  const sourceReceipt = receipts.find(({ id }) => id === draft.sourceReceiptId)
  const editorNote = sourceReceipt?.status === 'rejected' ? sourceReceipt.note : null
  useAnnouncement(hasAutosaveFailed ? DRAFT_ERROR_MESSAGE : undefined)
  return (
    <>
      {editorNote !== null && (
        <Notice icon={MessageSquare} message={`From the editor: ${editorNote}`} />
      )}
      {isLimitReached && <Notice icon={Clock} message={DAILY_LIMIT_MESSAGE} />}
      {hasAutosaveFailed && (
        <Notice icon={CircleAlert} variant="destructive" message={DRAFT_ERROR_MESSAGE} />
      )}
    </>
  )
}
