import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useStaleContentTime } from '@/api/useStaleContentTime'
import { formatDate, formatTime } from '@/domain/dateFormats'
import { toIslandDateTime } from '@/domain/islandTime'
import { joinParts } from '@/domain/textFormats'
import { useToday } from '@/services/ClockProvider'

import { Icon } from './Icon'
import { useIsCompactList } from './screens/layout'
import { Text } from './Text'

export function OfflineBar(): ReactNode {
  const today = useToday()
  const isCompactList = useIsCompactList()
  const staleContentTime = useStaleContentTime()
  if (staleContentTime === null) return null

  const { date, time } = toIslandDateTime(staleContentTime)
  const hasDate = date !== today
  const timeText = joinParts([hasDate && formatDate(date, 'monthDay'), formatTime(time)], ', ')
  // In a compact list, the date and the icon do not both fit on one line.
  const hasIcon = !(hasDate && isCompactList)
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-4 mb-2 flex-row items-center justify-center gap-2 rounded-field bg-muted px-3 py-2"
    >
      {hasIcon && <Icon icon={CloudOff} size={16} color="body-foreground" />}
      <Text variant="metadataStrong" color="body-foreground" className="shrink">
        {`Offline – last updated ${timeText}`}
      </Text>
    </View>
  )
}
