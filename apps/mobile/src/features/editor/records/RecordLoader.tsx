import { useQuery } from '@tanstack/react-query'
import { type ComponentType, type ReactNode, useState } from 'react'

import { getErrorStatus } from '@/api/errors'
import { EDITOR_KEY } from '@/api/queryClient'
import { EmptyState } from '@/components/EmptyState'
import { EDITOR_OFFLINE_TEXT, QueryFallback } from '@/components/QueryFallback'
import { FormScreen } from '@/components/screens/FormScreen'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

import { useFormHost } from './FormHost'
import { NEW_RECORD_ID, type RecordType, type VersionedRecord } from './RecordType'

export interface RecordEditorProps<Item extends VersionedRecord> {
  recordType: RecordType<Item>
  /** `record` is undefined for a new record, and is constant while the form is mounted. */
  Form: ComponentType<{ record: Item | undefined }>
}

/** Loads the record once, so that no refetch can reset the form or advance its version. */
export function RecordLoader<Item extends VersionedRecord>({
  recordType,
  Form,
  id,
}: RecordEditorProps<Item> & { id: string }): ReactNode {
  const { closeForm } = useFormHost()
  const [record, setRecord] = useState<Item>()
  const isReady = id === NEW_RECORD_ID || record !== undefined
  const query = useQuery({
    queryKey: [EDITOR_KEY, recordType.name, id],
    queryFn: () => recordType.loadRecord(id),
    enabled: !isReady,
    gcTime: 0,
  })

  if (isReady) return <Form record={record} />
  if (query.isFetchedAfterMount && query.isSuccess) setRecord(query.data)

  return (
    <FormScreen title={`Edit ${recordType.name}`} parentHref={recordType.listPath}>
      {getErrorStatus(query.error) === 404 ? (
        <EmptyState
          illustrationKey="fishing"
          title={`This ${recordType.name} is gone`}
          message="Another editor may have deleted it."
          action={{ label: 'Back to the list', onPress: closeForm }}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<FormSkeleton />}
          offlineText={EDITOR_OFFLINE_TEXT}
        />
      )}
    </FormScreen>
  )
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-4 w-16 rounded-full" />
      <SkeletonBlock className="h-[52px] rounded-field" />
      <SkeletonBlock className="mt-2 h-4 w-24 rounded-full" />
      <SkeletonBlock className="h-[52px] rounded-field" />
      <SkeletonBlock className="mt-2 h-4 w-20 rounded-full" />
      <SkeletonBlock className="h-32 rounded-field" />
    </Skeleton>
  )
}
