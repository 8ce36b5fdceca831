import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Laptop from 'lucide-react-native/icons/laptop'
import Link from 'lucide-react-native/icons/link'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { InfoRow } from '@/components/InfoRow'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { Text } from '@/components/Text'
import { useShowToast } from '@/components/ToastProvider'
import { useScreenView } from '@/features/analytics/usageTracking'
import { usePublicUrl } from '@/features/config/queries'
import { ShareButton } from '@/features/sharing/ShareButton'
import { useServices } from '@/services/ServicesProvider'

import { buildCalendarFeed, type FeedSelection } from './calendarFeeds'
import { FeedPicker } from './FeedPicker'
import { IllustratedCard } from './IllustratedCard'

const INITIAL_SELECTION: FeedSelection = { content: 'weekends', town: null, category: null }

export function SubscribeScreen(): ReactNode {
  const [selection, setSelection] = useState(INITIAL_SELECTION)
  const feed = buildCalendarFeed(selection)
  const feedUrl = usePublicUrl() + feed.path
  useScreenView('subscribe')

  return (
    <ScrollScreen
      title="Subscribe"
      subtitle="Island dates in your own calendar."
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
          message="New dates, changes and cancellations arrive when your calendar refreshes."
        />
        <InfoRow
          icon={Laptop}
          title="Works on a computer too"
          message="Share the link, then add it to Apple Calendar, Google Calendar or Outlook."
        />
      </RowGroup>
    </ScrollScreen>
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
