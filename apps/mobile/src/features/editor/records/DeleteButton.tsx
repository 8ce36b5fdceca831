import { useMutation, useQueryClient } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { getErrorMessage } from '@/api/errors'
import { ActionRow } from '@/components/ActionRow'
import { useShowToast } from '@/components/ToastProvider'
import { useServices } from '@/services/ServicesProvider'

import { useFormHost } from './FormHost'

interface DeleteButtonProps {
  /** Also the title of the confirmation. */
  label: string
  /** A sentence about what the deletion affects. */
  consequence: string
  deleteRecord: () => Promise<unknown>
}

/** Asks for confirmation, deletes, and closes the form. */
export function DeleteButton({ label, consequence, deleteRecord }: DeleteButtonProps): ReactNode {
  const { dialogs } = useServices()
  const { closeForm } = useFormHost()
  const queryClient = useQueryClient()
  const showToast = useShowToast()
  const deletion = useMutation({
    mutationFn: deleteRecord,
    async onSuccess() {
      // Awaited, so that a split view does not select the deleted row next.
      await queryClient.invalidateQueries()
      showToast({ message: 'Deleted' })
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  })

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${label}?`,
      message: `This can’t be undone. ${consequence}`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => closeForm() })
  }

  return (
    <ActionRow
      label={label}
      icon={Trash}
      isDestructive
      isPending={deletion.isPending}
      onPress={confirmDeletion}
    />
  )
}
