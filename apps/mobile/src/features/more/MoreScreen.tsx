import Constants from 'expo-constants'
import { type Href, useScrollToTop } from 'expo-router'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Inbox from 'lucide-react-native/icons/inbox'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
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
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { joinParts } from '@/domain/textFormats'
import { useScreenView } from '@/features/analytics/usageTracking'
import { useIsSignedIn } from '@/features/auth/SessionProvider'
import { SignInScreen } from '@/features/auth/SignInScreen'
import { SavedScreen } from '@/features/bookmarks/plan/SavedScreen'
import { EditorHomeScreen } from '@/features/editorHome/EditorHomeScreen'
import { SubmitScreen } from '@/features/submissions/form/SubmitScreen'
import { SubmissionsScreen } from '@/features/submissions/list/SubmissionsScreen'
import { useSubmissionSummary } from '@/features/submissions/useSubmissionSummary'
import { useUserData } from '@/storage/UserDataProvider'
import { APPEARANCE_PREFERENCE } from '@/theme/appearancePreference'

import { AboutScreen } from './AboutScreen'
import { APPEARANCE_NAMES, AppearanceScreen } from './AppearanceScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { SavedNavigationRow } from './SavedNavigationRow'
import { SubmitCard } from './SubmitCard'
import { SubscribeScreen } from './SubscribeScreen'

/** The detail pane's content, by the route that shows it in a narrow window. */
const PANES_BY_PATH = {
  '/submit': <SubmitScreen />,
  '/saved': <SavedScreen />,
  '/submissions': <SubmissionsScreen />,
  '/subscribe': <SubscribeScreen />,
  '/appearance': <AppearanceScreen />,
  '/privacy': <PrivacyScreen />,
  '/about': <AboutScreen />,
  '/editor': <EditorPane />,
}

type PanePath = keyof typeof PANES_BY_PATH

const getPaneHref = (path: PanePath): Href => path

export function MoreScreen(): ReactNode {
  const [selectedPath, selectPath] = useSplitSelection<PanePath>('/submit', getPaneHref)
  const [appearance] = useUserData(APPEARANCE_PREFERENCE)
  const submissionSummary = useSubmissionSummary()
  const isSignedIn = useIsSignedIn()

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
          <SubmitCard {...getRowProps('/submit')} />
          <RowGroup>
            <SavedNavigationRow {...getRowProps('/saved')} />
            <NavigationRow
              icon={Inbox}
              label="My submissions"
              accessory={submissionSummary && <Tag {...submissionSummary} />}
              {...getRowProps('/submissions')}
            />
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
          <RowGroup>
            <NavigationRow
              icon={KeyRound}
              label={isSignedIn ? 'Editor' : 'Editor sign-in'}
              valueText={isSignedIn ? 'Signed in' : undefined}
              {...getRowProps('/editor')}
            />
          </RowGroup>
          <VersionFooter />
        </View>
      </ScrollView>
    </TabScreen>
  )
}

function EditorPane(): ReactNode {
  return useIsSignedIn() ? <EditorHomeScreen /> : <SignInScreen />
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
