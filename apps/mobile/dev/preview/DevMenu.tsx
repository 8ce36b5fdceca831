import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card, RowGroup } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'

import TEST_LOGIN from '../../../api/dev/test_login.json'
import { DeviceContents } from './DeviceContents'
import { pushMessages } from './deviceEvents'
import { useDeviceSettings } from './previewState'

/** Opens from a handle in the bottom margin, where the app has no control. */
export function DevMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = (): void => setIsOpen(false)
  return (
    <View role="complementary" id="dev-menu" className="absolute bottom-0 right-4">
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="rounded-t-lg bg-muted px-3"
      >
        <Text variant="columnLabel" color="muted-foreground">
          Dev
        </Text>
      </Pressable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={closeMenu}>
          <DeviceSwitches />
          <Button
            label="Emit a push message"
            variant="subtle"
            onPress={() => pushMessages.emit({ type: 'contentChanged' })}
          />
          <SectionHeader title="Test login" />
          <Card className="p-4">
            <Text selectable>{TEST_LOGIN.email}</Text>
            <Text selectable>{TEST_LOGIN.password}</Text>
          </Card>
          <DeviceContents onNotificationTap={closeMenu} />
        </Sheet>
      )}
    </View>
  )
}

function DeviceSwitches(): ReactNode {
  const settings = useDeviceSettings()
  const { setState } = useDeviceSettings
  return (
    <RowGroup>
      <SwitchRow
        label="Offline"
        value={settings.isOffline}
        onChange={(isOffline) => setState({ isOffline })}
      />
      <SwitchRow
        label="Screen reader"
        value={settings.isScreenReaderEnabled}
        onChange={(isScreenReaderEnabled) => setState({ isScreenReaderEnabled })}
      />
      <SwitchRow
        label="Reduce motion"
        value={settings.isReduceMotionEnabled}
        onChange={(isReduceMotionEnabled) => setState({ isReduceMotionEnabled })}
      />
      <SwitchRow
        label="200% text"
        value={settings.fontScale === 2}
        onChange={(isLarge) => setState({ fontScale: isLarge ? 2 : 1 })}
      />
      <SwitchRow
        label="Deny calendar access"
        value={settings.calendarPermission === 'denied'}
        onChange={(isDenied) =>
          setState({ calendarPermission: isDenied ? 'denied' : 'undetermined' })
        }
      />
      <SwitchRow
        label="Deny notifications"
        value={settings.notificationPermission === 'denied'}
        onChange={(isDenied) =>
          setState({ notificationPermission: isDenied ? 'denied' : 'undetermined' })
        }
      />
      <SwitchRow
        label="Simulate a crash"
        description="The app crashes when it draws an event’s map."
        value={settings.isMapCrashEnabled}
        onChange={(isMapCrashEnabled) => setState({ isMapCrashEnabled })}
      />
    </RowGroup>
  )
}
