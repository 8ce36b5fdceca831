import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/IconButton'
import { useShowToast } from '@/components/ToastProvider'
import { useServices } from '@/services/ServicesProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { DRAFT } from '../draft'

interface DiscardDraftButtonProps {
  draftId: string
  onDiscarded: () => void
}

/** Renders nothing until the draft has been stored. */
export function DiscardDraftButton({ draftId, onDiscarded }: DiscardDraftButtonProps): ReactNode {
  const [storedDraft, updateDraft] = useUserData(DRAFT)
  const { dialogs } = useServices()
  const showToast = useShowToast()
  if (storedDraft?.id !== draftId) return null

  async function discardDraft(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this draft?',
      message: 'Everything you’ve entered will be cleared.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await updateDraft(() => null).then(onDiscarded, () =>
      showToast({ message: 'That draft couldn’t be discarded. Please try again.' }),
    )
  }

  return <IconButton icon={Trash} accessibilityLabel="Discard draft" onPress={discardDraft} />
}
