import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { type ReactNode, useState } from 'react'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import type { Bookmark } from '@/features/bookmarks/bookmarks'
import { useNow } from '@/services/ClockProvider'

import { formatLeadTime, getTriggerTime, listAvailableLeadTimes } from './leadTimes'
import { ReminderSheet } from './ReminderSheet'

interface ReminderButtonProps {
  bookmark: Bookmark
  variant: 'icon' | 'labeled'
}

/** Renders nothing if the listing can no longer have a reminder. */
export function ReminderButton({ bookmark, variant }: ReminderButtonProps): ReactNode {
  const now = useNow()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { current, leadTime } = bookmark
  const availableLeadTimes = listAvailableLeadTimes(current, now)
  if (availableLeadTimes.length === 0) return null

  const isPending = leadTime !== null && getTriggerTime(current, leadTime).getTime() > now
  const label = isPending ? formatLeadTime(current, leadTime) : 'Remind me'
  const buttonProps = {
    icon: isPending ? BellRing : Bell,
    accessibilityLabel: isPending
      ? `${label}, reminder for ${current.title}`
      : `Remind me about ${current.title}`,
    onPress: () => setIsSheetOpen(true),
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...buttonProps} isActive={isPending} />
      ) : (
        <Button
          {...buttonProps}
          label={label}
          size="small"
          variant={isPending ? 'primary' : 'subtle'}
        />
      )}
      {isSheetOpen && (
        <ReminderSheet
          snapshot={current}
          leadTimes={availableLeadTimes}
          selectedLeadTime={isPending ? leadTime : null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
