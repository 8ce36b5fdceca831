import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/IconButton'
import { useShowToast } from '@/components/ToastProvider'
import { useServices } from '@/services/ServicesProvider'

interface ShareButtonProps {
  title: string
  message: string
}

export function ShareButton({ title, message }: ShareButtonProps): ReactNode {
  const { shareSheet } = useServices()
  const showToast = useShowToast()

  function shareMessage(): void {
    shareSheet
      .shareText({ title, message })
      .catch(() => showToast({ message: 'Sharing didn’t work. Please try again.' }))
  }

  return <IconButton icon={Share} accessibilityLabel="Share" onPress={shareMessage} />
}
