import { useQuery } from '@tanstack/react-query'
import { type ComponentType, type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { getErrorStatus } from '@/api/errors'
import { EDITOR_KEY } from '@/api/queryClient'
import { FormScreen } from '@/components/screens/FormScreen'
import { Skeleton, SkeletonBlock } from '@/components/Skeleton'

import { EditorFallback } from '../EditorFallback'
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
      <EditorFallback
        query={query}
        isEmpty={getErrorStatus(query.error) === 404}
        emptyState={{
          illustrationKey: 'fishing',
          title: `This ${recordType.name} is gone`,
          message: 'It may have been deleted.',
          action: { label: 'Back to the list', onPress: closeForm },
        }}
        skeleton={<FormSkeleton />}
      />
    </FormScreen>
  )
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3, 4, 5, 6].map((index) => (
        <View key={index} className="gap-2 pb-1">
          <SkeletonBlock className="ml-1 h-3.5 w-20 rounded-full" />
          <View className="h-[52px] justify-center rounded-field bg-card px-4">
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          </View>
        </View>
      ))}
    </Skeleton>
  )
}
