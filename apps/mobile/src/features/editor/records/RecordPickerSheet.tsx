import type { ReactNode } from 'react'

import { SearchInput } from '@/components/form/SearchInput'
import { Sheet } from '@/components/Sheet'

import { NextPageButton } from './NextPageButton'
import { RecordListFallback } from './RecordListFallback'
import { RecordRow, type RecordSummary } from './RecordRow'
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
      {list.items.length === 0 && (
        <RecordListFallback
          list={list}
          emptyState={{
            illustrationKey: 'fishing',
            title: 'Nothing to choose',
            message: emptyMessage,
          }}
        />
      )}
      {list.items.map((record) => (
        <RecordRow key={record.id} {...summarizeRecord(record)} onPress={() => onPick(record)} />
      ))}
      <NextPageButton list={list} />
    </Sheet>
  )
}
