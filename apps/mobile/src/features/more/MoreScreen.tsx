import Constants from 'expo-constants'
import { type Href, useScrollToTop } from 'expo-router'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Info from 'lucide-react-native/icons/info'
import Shield from 'lucide-react-native/icons/shield'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { type ReactNode, useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { RowGroup } from '@/components/Card'
import { NavigationRow } from '@/components/NavigationRow'
import { useFloatingBarClearance } from '@/components/screens/layout'
import { ScreenTitle } from '@/components/screens/ScreenTitle'
import { useSplitSelection } from '@/components/screens/SplitView'
import { TabScreen } from '@/components/screens/TabScreen'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useUserData } from '@/storage/UserDataProvider'
import { APPEARANCE_PREFERENCE } from '@/theme/appearancePreference'

import { AboutScreen } from './AboutScreen'
import { APPEARANCE_NAMES, AppearanceScreen } from './AppearanceScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { SubscribeScreen } from './SubscribeScreen'

/** The detail pane's content, by the route that shows it in a narrow window. */
const PANES_BY_PATH = {
  '/subscribe': <SubscribeScreen />,
  '/appearance': <AppearanceScreen />,
  '/privacy': <PrivacyScreen />,
  '/about': <AboutScreen />,
}

type PanePath = keyof typeof PANES_BY_PATH

const getPaneHref = (path: PanePath): Href => path

export function MoreScreen(): ReactNode {
  const [selectedPath, selectPath] = useSplitSelection<PanePath>('/subscribe', getPaneHref)
  const [appearance] = useUserData(APPEARANCE_PREFERENCE)

  const scrollViewRef = useRef<ScrollView>(null)
  const paddingBottom = useFloatingBarClearance()
  useScreenView('more')
  useScrollToTop(scrollViewRef)

  function getRowProps(path: PanePath): { isSelected: boolean; onPress: () => void } {
    return { isSelected: path === selectedPath, onPress: () => selectPath(path) }
  }

  return (
    <TabScreen detail={selectedPath && PANES_BY_PATH[selectedPath]}>
      <ScrollView ref={scrollViewRef}>
        <View className="gap-3 px-4" style={{ paddingBottom }}>
          <ScreenTitle title="More" />
          <RowGroup>
            <NavigationRow
              icon={CalendarSync}
              label="Subscribe in your calendar"
              {...getRowProps('/subscribe')}
            />
          </RowGroup>
          <RowGroup>
            <NavigationRow
              icon={SunMoon}
              label="Appearance"
              valueText={APPEARANCE_NAMES[appearance]}
              {...getRowProps('/appearance')}
            />
            <NavigationRow icon={Shield} label="Privacy" {...getRowProps('/privacy')} />
            <NavigationRow icon={Info} label="About" {...getRowProps('/about')} />
          </RowGroup>
          <VersionFooter />
        </View>
      </ScrollView>
    </TabScreen>
  )
}

function VersionFooter(): ReactNode {
  return (
    <View accessible className="items-center pt-2">
      <Text variant="heroTitle" color="primary-text">
        tidings
      </Text>
      <Text variant="metadata" color="muted-foreground" className="text-center">
        {joinParts(['Martha’s Vineyard', Constants.expoConfig?.version])}
      </Text>
    </View>
  )
}
