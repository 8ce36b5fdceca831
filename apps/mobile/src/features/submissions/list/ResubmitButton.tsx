import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { useShowToast } from '@/components/ToastProvider'
import { useServices } from '@/services/ServicesProvider'
import { useUserDataStore } from '@/storage/UserDataProvider'

import { createDraft, DRAFT, DRAFT_ERROR_MESSAGE, findUnsentDraft } from '../draft'
import type { Receipt } from '../receipts'

const REPLACE_DRAFT_REQUEST = {
  title: 'Replace your draft?',
  message: 'You started another submission and haven’t sent it. Editing this one will replace it.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep draft',
  isDestructive: true,
}

/** Opens the submit form on a copy of `receipt`, which has a new id. */
export function ResubmitButton({ receipt }: { receipt: Receipt }): ReactNode {
  const store = useUserDataStore()
  const { dialogs } = useServices()
  const showToast = useShowToast()

  async function editCopy(): Promise<void> {
    const draft = findUnsentDraft(store)
    if (draft?.sourceReceiptId !== receipt.id) {
      if (draft && !(await dialogs.requestConfirmation(REPLACE_DRAFT_REQUEST))) return
      await store.updateValue(DRAFT, () => createDraft(receipt))
    }
    router.navigate('/submit')
  }

  function handlePress(): void {
    editCopy().catch(() => showToast({ message: DRAFT_ERROR_MESSAGE }))
  }

  return (
    <Button
      label="Edit and send again"
      accessibilityLabel={`Edit and send again: ${receipt.values.title}`}
      variant="secondary"
      size="medium"
      onPress={handlePress}
      className="max-w-[360px]"
    />
  )
}
