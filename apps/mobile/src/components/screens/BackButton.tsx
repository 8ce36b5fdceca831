import { type Href, router, useFocusEffect } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

import { IconButton } from '../IconButton'

/** Goes back, or to `parentHref` if a link opened this screen and there is no history. */
export function navigateBack(parentHref: Href): void {
  if (router.canGoBack()) router.back()
  else router.replace(parentHref)
}

interface BackButtonProps {
  parentHref: Href
  isForm: boolean
  onBack?: () => void
}

export function BackButton({ parentHref, isForm, onBack }: BackButtonProps): ReactNode {
  const handleBack = useCallback(
    () => (onBack ? onBack() : navigateBack(parentHref)),
    [onBack, parentHref],
  )

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return
      // Without history, Android Back would otherwise exit the app.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack()
        return true
      })
      return () => subscription.remove()
    }, [handleBack]),
  )

  return (
    <IconButton
      icon={isForm ? X : ChevronLeft}
      accessibilityLabel={isForm ? 'Close' : 'Back'}
      onPress={handleBack}
    />
  )
}
