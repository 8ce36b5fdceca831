import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { Icon } from '@/components/Icon'
import { useShowToast } from '@/components/ToastProvider'
import { useToday } from '@/services/ClockProvider'
import { useServices } from '@/services/ServicesProvider'
import { useUserDataStore } from '@/storage/UserDataProvider'

import type { Receipt } from '../receipts'
import { removeReceipt } from '../removeReceipt'

export function RemoveReceiptButton({ receipt }: { receipt: Receipt }): ReactNode {
  const store = useUserDataStore()
  const today = useToday()
  const { dialogs } = useServices()
  const showToast = useShowToast()

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Remove from this list?',
      message:
        receipt.status === 'approved'
          ? 'The listing itself stays in Tidings.'
          : 'This can’t be undone.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeReceipt(store, receipt.id, today).catch(() =>
      showToast({ message: 'That couldn’t be removed. Please try again.' }),
    )
  }

  return (
    <Pressable
      role="button"
      aria-label={`Remove from this list: ${receipt.values.title}`}
      onPress={confirmRemoval}
      className="-my-3 -mr-2.5 size-11 items-center justify-center active:opacity-60"
    >
      <Icon icon={Trash} color="muted-foreground" />
    </Pressable>
  )
}
