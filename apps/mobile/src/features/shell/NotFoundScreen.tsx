import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/EmptyState'
import { ScrollScreen } from '@/components/screens/ScrollScreen'

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen title="" heading={false} parentHref="/">
      <EmptyState
        illustrationKey="fishing"
        title="Nothing here"
        message="That link doesn’t lead anywhere in Tidings."
        action={{ label: 'See what’s on', onPress: () => router.dismissTo('/events') }}
      />
    </ScrollScreen>
  )
}
