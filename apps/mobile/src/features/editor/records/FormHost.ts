import { createContext } from 'react'

import { useRequiredContext } from '@/services/useRequiredContext'

/** The stack screen or split view that shows a form and guards its unsaved changes. */
export interface FormHost {
  /** Must be referentially stable. */
  setIsDirty: (isDirty: boolean) => void
  /** Replaces the form with the stored record, without confirmation. */
  openRecord: (id: string) => void
  /** Ends editing after a write, without confirmation. A detail pane then shows `savedId`. */
  closeForm: (savedId?: string) => void
}

export const FormHostContext = createContext<FormHost | null>(null)

export function useFormHost(): FormHost {
  return useRequiredContext(FormHostContext, 'RecordScreen or RecordSplitView')
}
