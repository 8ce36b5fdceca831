import Plus from 'lucide-react-native/icons/plus'
import type { ComponentProps, ReactNode } from 'react'

import { Button } from '@/components/Button'
import type { EmptyState } from '@/components/EmptyState'
import { SearchInput } from '@/components/form/SearchInput'
import { ListScreen } from '@/components/screens/ListScreen'
import { formatCount } from '@/domain/textFormats'
import { useAnnouncement } from '@/services/accessibility'

import { NextPageButton } from './NextPageButton'
import { RecordListFallback } from './RecordListFallback'
import type { RecordEditorProps } from './RecordLoader'
import { RecordRow, type RecordSummary } from './RecordRow'
import { RecordSplitView } from './RecordSplitView'
import { NEW_RECORD_ID, type VersionedRecord } from './RecordType'
import type { RecordList } from './useRecordList'
import { useRecordSelection } from './useRecordSelection'

interface RecordListScreenProps<Item extends VersionedRecord> extends RecordEditorProps<Item> {
  title: string
  list: RecordList<Item>
  summarizeRecord: (record: Item) => RecordSummary
  /** Shown below the search field. */
  filters?: ReactNode
  /** True while `filters` exclude records. */
  isFiltered?: boolean
  /** Its `action` defaults to creating a record. */
  emptyState: ComponentProps<typeof EmptyState>
}

/** A searchable, paged list of records, with the selected record's form in a wide window. */
export function RecordListScreen<Item extends VersionedRecord>({
  recordType,
  Form,
  title,
  list,
  summarizeRecord,
  filters,
  isFiltered = false,
  emptyState,
}: RecordListScreenProps<Item>): ReactNode {
  const selection = useRecordSelection(recordType, list.items[0]?.id)
  const { selectedId, selectRecord } = selection
  const countText =
    list.totalCount === undefined ? undefined : formatCount(list.totalCount, recordType.name)
  useAnnouncement(list.searchText.trim() ? countText : undefined)

  const hasCriteria = isFiltered || list.searchText !== '' || list.search !== ''
  const isLoading = list.query.isPending || list.query.isPlaceholderData
  const hasControls = list.items.length > 0 || hasCriteria || isLoading
  const subtitle = list.query.isPending ? 'Loading…' : countText

  const createAction = {
    label: `New ${recordType.name}`,
    onPress: () => selectRecord(NEW_RECORD_ID),
  }

  return (
    <RecordSplitView selection={selection} recordType={recordType} Form={Form}>
      <ListScreen
        title={title}
        subtitle={hasControls ? subtitle : undefined}
        parentHref="/editor"
        actions={
          <Button
            label="New"
            accessibilityLabel={`Add ${recordType.name}`}
            icon={Plus}
            size="medium"
            onPress={createAction.onPress}
          />
        }
        controls={
          hasControls && (
            <>
              <SearchInput
                placeholder={`Search ${recordType.name}s`}
                value={list.searchText}
                onChangeText={list.setSearchText}
              />
              {filters}
            </>
          )
        }
        items={list.items}
        keyExtractor={(record) => record.id}
        renderItem={(record) => (
          <RecordRow
            {...summarizeRecord(record)}
            isSelected={record.id === selectedId}
            onPress={() => selectRecord(record.id)}
          />
        )}
        onEndReached={list.loadNextPage}
        listFooter={<NextPageButton list={list} />}
        fallback={
          <RecordListFallback list={list} emptyState={{ action: createAction, ...emptyState }} />
        }
      />
    </RecordSplitView>
  )
}
