import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useState } from 'react'

import { EDITOR_KEY } from '@/api/queryClient'
import { useDebouncedValue } from '@/services/useDebouncedValue'

import type { VersionedRecord } from './RecordType'

const SEARCH_DEBOUNCE_MS = 250

interface Page<Item> {
  items: Item[]
  totalCount: number
  nextPage: number | null
}

export type LoadPage<Item> = (query: {
  search: string
  page: number
}) => Promise<{ data: Page<Item> }>

export interface RecordList<Item> {
  items: Item[]
  /** Undefined until the first page has loaded. */
  totalCount: number | undefined
  searchText: string
  setSearchText: (text: string) => void
  /** The debounced `searchText` that `query` applies. */
  search: string
  loadNextPage: () => void
  query: UseInfiniteQueryResult
}

/** A searchable, paged list. `queryKey` must contain every filter that `loadPage` applies. */
export function useRecordList<Item extends VersionedRecord>(
  queryKey: unknown[],
  loadPage: LoadPage<Item>,
): RecordList<Item> {
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS)

  const query = useInfiniteQuery({
    queryKey: [EDITOR_KEY, 'list', ...queryKey, search],
    queryFn: async ({ pageParam }) => (await loadPage({ search, page: pageParam })).data,
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
  })

  const pages = query.data?.pages ?? []
  // An insert between two requests repeats a record on the next page.
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]))

  return {
    items: [...itemsById.values()],
    totalCount: pages[0]?.totalCount,
    searchText,
    setSearchText,
    search,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
    },
    query,
  }
}
