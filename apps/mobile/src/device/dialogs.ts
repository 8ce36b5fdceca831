import { Alert, type AlertButton } from 'react-native'

import type { DialogService } from '@/services/Services'

export const dialogs: DialogService = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      const confirmStyle = isDestructive ? 'destructive' : 'default'
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ]
      // On Android, Back or a tap outside the dialog calls onDismiss.
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) })
    })
  },
}
