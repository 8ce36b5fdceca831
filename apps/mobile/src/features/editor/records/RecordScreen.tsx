import { useLocalSearchParams, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { type ReactNode, useEffect, useState } from 'react'

import { navigateBack } from '@/components/screens/BackButton'

import { type FormHost, FormHostContext } from './FormHost'
import { type RecordEditorProps, RecordLoader } from './RecordLoader'
import type { VersionedRecord } from './RecordType'
import { useConfirmDiscard } from './useConfirmDiscard'

/** The form of the record in the route's `id` parameter, as a stack screen. */
export function RecordScreen<Item extends VersionedRecord>(
  props: RecordEditorProps<Item>,
): ReactNode {
  const { listPath } = props.recordType
  const params = useLocalSearchParams<{ id: string }>()
  const navigation = useNavigation()
  const [target, setTarget] = useState({ id: params.id, formKey: 0 })
  const [isDirty, setIsDirty] = useState(false)
  const [isClosed, setIsClosed] = useState(false)
  const confirmDiscard = useConfirmDiscard(isDirty)

  usePreventRemove(isDirty && !isClosed, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action)
  })

  // Navigation must wait for the render that lifts the guard.
  useEffect(() => {
    if (isClosed) navigateBack(listPath)
  }, [isClosed, listPath])

  const host: FormHost = {
    setIsDirty,
    openRecord(id) {
      setIsDirty(false)
      setTarget(({ formKey }) => ({ id, formKey: formKey + 1 }))
    },
    closeForm: () => setIsClosed(true),
  }

  return (
    <FormHostContext value={host}>
      <RecordLoader key={target.formKey} id={target.id} {...props} />
    </FormHostContext>
  )
}
