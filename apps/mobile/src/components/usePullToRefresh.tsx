import { useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/theme/ThemeProvider'

/** Returns a `refreshControl` that refetches every active query. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient()
  const { colors } = useTheme()
  // Local state, because a background refetch must not show the spinner.
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true)
    await queryClient.invalidateQueries()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors['muted-foreground']}
      colors={[colors['primary-text']]}
      progressBackgroundColor={colors.card}
    />
  )
}
