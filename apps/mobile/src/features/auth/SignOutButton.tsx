import { useMutation } from '@tanstack/react-query'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import { getErrorStatus } from '@/api/errors'
import { signOut } from '@/api/generated/sdk.gen'
import { ActionRow } from '@/components/ActionRow'
import { useShowToast } from '@/components/ToastProvider'
import { useServices } from '@/services/ServicesProvider'

import { useSession } from './SessionProvider'

export function SignOutButton(): ReactNode {
  const { dialogs } = useServices()
  const { endSession } = useSession()
  const showToast = useShowToast()

  const mutation = useMutation({
    mutationFn: () => signOut(),
    // The local session ends even if the server could not revoke the token.
    async onSettled(_response, error) {
      await endSession()
      const isRevoked = !error || getErrorStatus(error) === 401
      showToast({
        message: isRevoked
          ? 'Signed out'
          : 'Signed out on this device only. We couldn’t reach Tidings.',
      })
    },
  })

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Sign out?',
      message: 'This signs you out on all your devices.',
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    })
    if (isConfirmed) mutation.mutate()
  }

  return (
    <ActionRow
      label="Sign out"
      icon={LogOut}
      isDestructive
      isPending={mutation.isPending}
      onPress={confirmSignOut}
    />
  )
}
