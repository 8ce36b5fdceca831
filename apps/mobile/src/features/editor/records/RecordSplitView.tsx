import type { PropsWithChildren, ReactNode } from 'react'

import { SplitView } from '@/components/screens/SplitView'

import { FormHostContext } from './FormHost'
import { type RecordEditorProps, RecordLoader } from './RecordLoader'
import type { VersionedRecord } from './RecordType'
import type { RecordSelection } from './useRecordSelection'

interface RecordSplitViewProps<Item extends VersionedRecord>
  extends RecordEditorProps<Item>, PropsWithChildren {
  selection: RecordSelection
}

/** Shows the selected record's form beside `children`, which is the list. */
export function RecordSplitView<Item extends VersionedRecord>({
  selection: { selectedId, formKey, isFormFullScreen, host },
  children,
  ...editorProps
}: RecordSplitViewProps<Item>): ReactNode {
  return (
    <SplitView
      isDetailFullScreen={isFormFullScreen}
      detail={
        selectedId !== undefined && (
          <FormHostContext value={host}>
            <RecordLoader key={formKey} id={selectedId} {...editorProps} />
          </FormHostContext>
        )
      }
    >
      {children}
    </SplitView>
  )
}
