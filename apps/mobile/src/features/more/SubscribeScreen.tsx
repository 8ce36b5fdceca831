import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Laptop from 'lucide-react-native/icons/laptop'
import Link from 'lucide-react-native/icons/link'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sailboat from 'lucide-react-native/icons/sailboat'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { ChipRow } from '@/components/ChipRow'
import { Icon } from '@/components/Icon'
import { InfoRow } from '@/components/InfoRow'
import type { Option } from '@/components/Option'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { Text } from '@/components/Text'
import { useShowToast } from '@/components/ToastProvider'
import { TOWN_OPTIONS } from '@/domain/towns'
import { useScreenView, useTrackUsage } from '@/features/analytics/usageTracking'
import { usePublicUrl } from '@/features/config/queries'
import { EVENT_CATEGORY_OPTIONS } from '@/features/events/eventCategories'
import { ShareButton } from '@/features/sharing/ShareButton'
import { useServices } from '@/services/ServicesProvider'

import { buildCalendarFeed, type FeedSelection } from './calendarFeeds'
import { IllustratedCard } from './IllustratedCard'

const CONTENT_OPTIONS: Option<FeedSelection['content']>[] = [
  { value: 'weekends', label: 'Big weekends', icon: Sailboat },
  { value: 'events', label: 'Events', icon: CalendarDays },
]
const TOWN_FILTER_OPTIONS = [{ value: null, label: 'All towns' }, ...TOWN_OPTIONS]
const CATEGORY_FILTER_OPTIONS = [{ value: null, label: 'All kinds' }, ...EVENT_CATEGORY_OPTIONS]

const INITIAL_SELECTION: FeedSelection = { content: 'weekends', town: null, category: null }

export function SubscribeScreen(): ReactNode {
  const [selection, setSelection] = useState(INITIAL_SELECTION)
  const feed = buildCalendarFeed(selection)
  const feedUrl = usePublicUrl() + feed.path
  useScreenView('subscribe')

  return (
    <ScrollScreen
      title="Subscribe"
      subtitle="Island dates, in the calendar you already use."
      parentHref="/more"
      actions={<ShareButton title={feed.title} message={feedUrl} />}
      footer={<SubscribeButton feedUrl={feedUrl} />}
    >
      <FeedPicker selection={selection} onChange={setSelection} />
      <IllustratedCard
        illustrationKey={feed.illustrationKey}
        title={feed.title}
        message={feed.description}
      >
        <View className="flex-row items-center gap-2 rounded-2xl bg-background px-3 py-2.5">
          <Icon icon={Link} size={16} color="muted-foreground" />
          <Text selectable variant="metadata" color="body-foreground" className="min-w-0 flex-1">
            {feedUrl}
          </Text>
        </View>
      </IllustratedCard>
      <RowGroup>
        <InfoRow
          icon={RefreshCw}
          title="Keeps itself up to date"
          message="New dates, changes and cancellations arrive whenever your calendar refreshes."
        />
        <InfoRow
          icon={Laptop}
          title="Works on a computer too"
          message="Share the link, then add it by URL in Apple Calendar, Google Calendar or Outlook."
        />
      </RowGroup>
    </ScrollScreen>
  )
}

interface FeedPickerProps {
  selection: FeedSelection
  onChange: (selection: FeedSelection) => void
}

function FeedPicker({ selection, onChange }: FeedPickerProps): ReactNode {
  const trackUsage = useTrackUsage('subscribe')

  function updateSelection(changes: Partial<FeedSelection>): void {
    trackUsage('filterUsed')
    onChange({ ...selection, ...changes })
  }

  return (
    <>
      <ChipRow
        accessibilityLabel="Calendar"
        options={CONTENT_OPTIONS}
        value={selection.content}
        onChange={(content) => updateSelection({ content })}
      />
      {selection.content === 'events' && (
        <>
          <ChipRow
            accessibilityLabel="Town"
            options={TOWN_FILTER_OPTIONS}
            value={selection.town}
            onChange={(town) => updateSelection({ town })}
          />
          <ChipRow
            accessibilityLabel="Kind"
            options={CATEGORY_FILTER_OPTIONS}
            value={selection.category}
            onChange={(category) => updateSelection({ category })}
          />
        </>
      )}
    </>
  )
}

function SubscribeButton({ feedUrl }: { feedUrl: string }): ReactNode {
  const { links } = useServices()
  const showToast = useShowToast()

  function openSubscription(): void {
    links
      .openCalendarSubscription(feedUrl)
      .catch(() => showToast({ message: 'No calendar app opened. Try sharing the link instead.' }))
  }

  return (
    <Button label="Subscribe" icon={CalendarSync} onPress={openSubscription} className="grow" />
  )
}
