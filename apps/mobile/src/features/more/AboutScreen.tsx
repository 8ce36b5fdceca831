import { useQuery } from '@tanstack/react-query'
import Constants from 'expo-constants'
import { Image } from 'expo-image'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Mail from 'lucide-react-native/icons/mail'
import MapIcon from 'lucide-react-native/icons/map'
import Shapes from 'lucide-react-native/icons/shapes'
import Store from 'lucide-react-native/icons/store'
import Type from 'lucide-react-native/icons/type'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card, RowGroup } from '@/components/Card'
import { InfoRow } from '@/components/InfoRow'
import { NavigationRow } from '@/components/NavigationRow'
import { CoverScreen } from '@/components/screens/CoverScreen'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { useScreenView } from '@/features/analytics/usageTracking'
import { configQuery } from '@/features/config/queries'
import { useLinks } from '@/features/links/useLinks'

export function AboutScreen(): ReactNode {
  useScreenView('about')
  return (
    <CoverScreen title="About" parentHref="/more" cover={{ illustrationKey: 'ferry' }}>
      <AboutHeading />
      <Text color="body-foreground">
        What’s on across Martha’s Vineyard: the big weekends worth a ferry ticket, daily events in
        all six towns, and local guides.
      </Text>
      <RowGroup>
        <InfoRow
          icon={BadgeCheck}
          title="Every date is checked"
          message="An editor looks over each listing before you ever see it."
        />
        <InfoRow
          icon={CloudOff}
          title="Works without a signal"
          message="The whole calendar comes with you, even up-island."
        />
        <InfoRow
          icon={Store}
          title="Free to use"
          message="Local sponsors, always labeled, help keep it that way."
        />
      </RowGroup>
      <ContactCard />
      <SectionHeader title="Credits" />
      <RowGroup>
        <InfoRow
          icon={MapIcon}
          title="Map"
          message="Shoreline: GSHHG, by Paul Wessel and Walter H. F. Smith (LGPL-3.0-or-later)"
        />
        <InfoRow
          icon={Type}
          title="Fonts"
          message="Instrument Serif and Inter (SIL Open Font License 1.1)"
        />
        <InfoRow icon={Shapes} title="Icons" message="Lucide (ISC License)" />
      </RowGroup>
    </CoverScreen>
  )
}

function AboutHeading(): ReactNode {
  return (
    <View className="flex-row items-center gap-3.5">
      <Image
        accessibilityLabel=""
        source={require('../../../assets/icon/icon.png')}
        style={{ width: 64, height: 64, borderRadius: 16 }}
      />
      <View className="flex-1">
        <Text role="heading" variant="detailTitle">
          About Tidings
        </Text>
        <Text variant="metadata" color="muted-foreground">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </View>
  )
}

/** Renders nothing until the contact address has loaded. */
function ContactCard(): ReactNode {
  const { data: config } = useQuery(configQuery)
  const { openUrl } = useLinks()
  if (!config) return null

  return (
    <Card>
      <NavigationRow
        icon={Mail}
        label="Write to the editor"
        description={config.contactEmail}
        onPress={() => openUrl(`mailto:${config.contactEmail}`)}
      />
    </Card>
  )
}
