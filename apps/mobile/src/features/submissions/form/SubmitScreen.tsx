import { useFocusEffect } from 'expo-router'
import { type ReactNode, useCallback, useReducer, useRef, useState } from 'react'

import { useScreenView } from '@/features/analytics/usageTracking'
import { useUserData } from '@/storage/UserDataProvider'

import { RECEIPTS } from '../receipts'
import { SubmitConfirmation } from './SubmitConfirmation'
import { SubmitForm } from './SubmitForm'

export function SubmitScreen(): ReactNode {
  useScreenView('submit')
  const [receipts] = useUserData(RECEIPTS)
  const [submittedId, setSubmittedId] = useState<string>()
  // A new key remounts the form, which reads the stored draft.
  const [formKey, reloadDraft] = useReducer((key) => key + 1, 0)
  const wasBlurredRef = useRef(false)

  // While this screen was unfocused, another instance of it may have edited or sent the draft.
  useFocusEffect(
    useCallback(() => {
      if (wasBlurredRef.current) reloadDraft()
      return () => {
        wasBlurredRef.current = true
      }
    }, []),
  )

  const receipt = receipts.find(({ id }) => id === submittedId)
  if (receipt) {
    return (
      <SubmitConfirmation receipt={receipt} onSubmitAnother={() => setSubmittedId(undefined)} />
    )
  }
  return <SubmitForm key={formKey} onSubmitted={setSubmittedId} onDiscarded={reloadDraft} />
}
