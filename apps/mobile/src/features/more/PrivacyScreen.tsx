import Bookmark from 'lucide-react-native/icons/bookmark'
import Bug from 'lucide-react-native/icons/bug'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Send from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'

import { Card, RowGroup } from '@/components/Card'
import { InfoRow } from '@/components/InfoRow'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { usePreference } from '@/components/usePreference'
import { DATA_COLLECTION_PREFERENCE } from '@/features/analytics/dataCollection'
import { useScreenView } from '@/features/analytics/usageTracking'

import { IllustratedCard } from './IllustratedCard'

export function PrivacyScreen(): ReactNode {
  const [isCollectionEnabled, setIsCollectionEnabled] = usePreference(DATA_COLLECTION_PREFERENCE)
  useScreenView('privacy')

  return (
    <ScrollScreen title="Privacy" parentHref="/more">
      <IllustratedCard
        illustrationKey="beach"
        title="No account, no profile"
        message="We never ask who you are, and nothing we count is linked to you."
      />
      <RowGroup>
        <SwitchRow
          label="Share usage and crash data"
          description={isCollectionEnabled ? 'On. Thanks for helping.' : 'Off. Neither is sent.'}
          value={isCollectionEnabled}
          onChange={setIsCollectionEnabled}
        />
        <InfoRow
          icon={ChartNoAxesColumn}
          title="Usage counts"
          message="Each screen, filter or website you open adds one to that day’s total. No ID, address or time of day is kept."
        />
        <InfoRow
          icon={Bug}
          title="Crash reports"
          message="If something breaks, Google’s Firebase Crashlytics gets the error, your phone’s model and system version, and a random installation ID. Never your name."
        />
      </RowGroup>
      <SectionHeader title="If you submit an event" />
      <Card>
        <InfoRow
          icon={Send}
          title="Only editors see your contact"
          message="It’s optional, and erased 30 days after their decision. To keep out spam, submissions are briefly counted by network address and by a random key that changes daily."
        />
      </Card>
      <SectionHeader title="What stays with you" />
      <RowGroup>
        <InfoRow
          icon={Bookmark}
          title="Plans and searches"
          message="Saved events, reminders and what you search for are kept on this phone."
        />
        <InfoRow
          icon={CalendarPlus}
          title="Your calendar"
          message="We add the events you choose and never read the rest."
        />
        <InfoRow
          icon={MapPinOff}
          title="Your location"
          message="We never ask for it. Directions open in your own maps app."
        />
      </RowGroup>
    </ScrollScreen>
  )
}
