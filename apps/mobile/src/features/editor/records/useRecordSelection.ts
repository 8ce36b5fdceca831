import { router, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

import { useIsWideWindow } from '@/components/screens/layout'

import type { FormHost } from './FormHost'
import type { RecordType } from './RecordType'
import { useConfirmDiscard } from './useConfirmDiscard'

export interface RecordSelection {
  selectedId: string | undefined
  selectRecord: (id: string) => void
  /** Changes whenever the form must start again from the stored record. */
  formKey: string
  /** True if the window became narrow with a record selected. Its form then covers the list. */
  isFormFullScreen: boolean
  host: FormHost
}

/** The selection of a split view whose detail is a form. In a narrow window, selecting navigates. */
export function useRecordSelection(
  { listPath }: RecordType,
  defaultId: string | undefined,
): RecordSelection {
  const navigation = useNavigation()
  const isWideWindow = useIsWideWindow()
  const [pinnedId, setPinnedId] = useState<string>()
  const [openCount, setOpenCount] = useState(0)
  const [isDirty, setIsDirty] = useState(false)
  const confirmDiscard = useConfirmDiscard(isDirty)
  const isFormFullScreen = !isWideWindow && pinnedId !== undefined

  // A search or a refetch changes defaultId, which must not replace an edited form.
  if (isDirty && pinnedId === undefined && defaultId !== undefined) setPinnedId(defaultId)

  function openRecord(id: string | undefined): void {
    setIsDirty(false)
    setPinnedId(id)
    setOpenCount((count) => count + 1)
  }

  async function selectRecord(id: string): Promise<void> {
    if (!isWideWindow) router.navigate(`${listPath}/${id}`)
    else if (await confirmDiscard()) openRecord(id)
  }

  usePreventRemove(isDirty || isFormFullScreen, async ({ data }) => {
    if (!(await confirmDiscard())) return
    if (isFormFullScreen) openRecord(undefined)
    else navigation.dispatch(data.action)
  })

  const selectedId = pinnedId ?? (isWideWindow ? defaultId : undefined)
  return {
    selectedId,
    selectRecord,
    formKey: `${selectedId}:${openCount}`,
    isFormFullScreen,
    host: {
      setIsDirty,
      openRecord,
      closeForm: (savedId) => openRecord(isWideWindow ? savedId : undefined),
    },
  }
}
