import type { ReactNode } from 'react'

import { SearchInput } from '@/components/form/SearchInput'
import { EDITOR_OFFLINE_TEXT, QueryFallback } from '@/components/QueryFallback'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'

import { NextPageButton } from './NextPageButton'
import { RecordRow, RecordRowsSkeleton, type RecordSummary } from './RecordRow'
import type { RecordType, VersionedRecord } from './RecordType'
import { type LoadPage, useRecordList } from './useRecordList'

export interface RecordSource<Item extends VersionedRecord> {
  recordType: RecordType<Item>
  /** See `useRecordList`. */
  queryKey: unknown[]
  loadPage: LoadPage<Item>
  summarizeRecord: (record: Item) => RecordSummary
  emptyMessage: string
}

interface RecordPickerSheetProps<Item extends VersionedRecord> extends RecordSource<Item> {
  onPick: (record: Item) => void
  onClose: () => void
}

export function RecordPickerSheet<Item extends VersionedRecord>({
  recordType,
  queryKey,
  loadPage,
  summarizeRecord,
  emptyMessage,
  onPick,
  onClose,
}: RecordPickerSheetProps<Item>): ReactNode {
  const list = useRecordList(queryKey, loadPage)
  return (
    <Sheet title={`Choose the ${recordType.name}`} onClose={onClose}>
      <SearchInput
        placeholder={`Search ${recordType.name}s`}
        value={list.searchText}
        onChangeText={list.setSearchText}
      />
      {list.totalCount === undefined && (
        <QueryFallback
          query={list.query}
          skeleton={<RecordRowsSkeleton />}
          offlineText={EDITOR_OFFLINE_TEXT}
        />
      )}
      {list.totalCount === 0 && (
        <Text color="body-foreground" className="px-4 py-8 text-center">
          {list.searchText ? 'No matches. Try fewer words.' : emptyMessage}
        </Text>
      )}
      {list.items.map((record) => (
        <RecordRow key={record.id} {...summarizeRecord(record)} onPress={() => onPick(record)} />
      ))}
      <NextPageButton list={list} />
    </Sheet>
  )
}
