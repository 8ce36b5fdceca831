import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { ThemeScope } from '@/theme/ThemeProvider'

import { useDeviceState } from './previewState'

/** Stand-ins for the UI that the operating system draws over an app. */
export function SystemOverlays(): ReactNode {
  return (
    <>
      <ExternalAppSheet />
      <SystemDialog />
    </>
  )
}

function ExternalAppSheet(): ReactNode {
  const externalApp = useDeviceState((state) => state.externalApp)
  if (!externalApp) return null

  const webUrl = externalApp.content.match(/^https?:\S+$/m)?.[0]
  return (
    <Sheet title={externalApp.name} onClose={() => useDeviceState.setState({ externalApp: null })}>
      <Card className="p-4">
        <Text selectable>{externalApp.content}</Text>
      </Card>
      {webUrl !== undefined && (
        <Button
          label="Open in a new tab"
          trailingIcon={ArrowUpRight}
          onPress={() => window.open(webUrl, '_blank', 'noopener')}
        />
      )}
    </Sheet>
  )
}

function SystemDialog(): ReactNode {
  const dialog = useDeviceState((state) => state.dialog)
  if (!dialog) return null

  const closeDialog = (isConfirmed: boolean): void => {
    useDeviceState.setState({ dialog: null })
    dialog.resolve(isConfirmed)
  }

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim p-6">
          <View className="w-full max-w-[320px] gap-2 rounded-sheet bg-card p-5">
            <Text role="heading" variant="section">
              {dialog.title}
            </Text>
            <Text color="body-foreground" className="pb-2">
              {dialog.message}
            </Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel}
              variant="secondary"
              onPress={() => closeDialog(false)}
            />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  )
}
