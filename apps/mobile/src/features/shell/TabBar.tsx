import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Sailboat from 'lucide-react-native/icons/sailboat'
import type { ReactNode } from 'react'
import { Platform, Pressable, View, type ViewProps } from 'react-native'

import { FloatingBar } from '@/components/FloatingBar'
import { Icon } from '@/components/Icon'
import { useIsCompactList, useListPaneWidth } from '@/components/screens/layout'
import { Text } from '@/components/Text'
import { ChangeDot } from '@/features/bookmarks/ChangeDot'
import { useBookmarkCounts } from '@/features/bookmarks/useBookmarkCounts'
import { useIsLargeText } from '@/services/accessibility'

export const TABS = [
  { routeName: 'index', label: 'Weekends', icon: Sailboat },
  { routeName: 'events', label: 'Events', icon: CalendarDays },
  { routeName: 'guides', label: 'Guides', icon: BookOpen },
  { routeName: 'more', label: 'More', icon: Ellipsis },
]

// VoiceOver announces "tab, 1 of 4" only inside a `tabbar`, a role that Android rejects.
const TAB_BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const width = useListPaneWidth()
  const isCompactList = useIsCompactList()
  const isLargeText = useIsLargeText()
  // Where the longest label would fill an equal share, each tab is sized by its label.
  const tabWidthClass = isCompactList || isLargeText ? 'grow' : 'flex-1'
  const { changedCount } = useBookmarkCounts()
  const selectedRouteName = state.routes[state.index]?.name

  function selectTab(routeName: string): void {
    void selectionAsync()
    const route = state.routes.find(({ name }) => name === routeName)
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true })
    if (routeName !== selectedRouteName) navigation.navigate(routeName, route?.params)
  }

  return (
    <View pointerEvents="box-none" className="absolute inset-y-0 left-0" style={{ width }}>
      <FloatingBar {...TAB_BAR_ROLE_PROPS} className="flex-row">
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName
          const color = isSelected ? 'background' : 'muted-foreground'
          const hasChangeDot = routeName === 'more' && changedCount > 0
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={hasChangeDot ? `${label}, changes in Saved` : undefined}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              className={clsx(
                'min-h-[52px] items-center justify-center gap-0.5 rounded-full active:opacity-70',
                tabWidthClass,
                isSelected && 'bg-foreground',
              )}
            >
              <View>
                <Icon icon={icon} color={color} />
                {hasChangeDot && <ChangeDot className="absolute -right-2.5 -top-1" />}
              </View>
              <Text variant="columnLabel" color={color}>
                {label}
              </Text>
            </Pressable>
          )
        })}
      </FloatingBar>
    </View>
  )
}
