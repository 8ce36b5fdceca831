import type { ReactNode } from 'react'

import { Button } from '@/components/Button'

import type { RecordList } from './useRecordList'

/** Renders nothing on the last page. */
export function NextPageButton({ list }: { list: RecordList<unknown> }): ReactNode {
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = list.query
  if (!hasNextPage) return null
  return (
    <Button
      label={isFetchNextPageError ? 'The rest didn’t load. Try again' : 'Show more'}
      variant="secondary"
      size="medium"
      isPending={isFetchingNextPage}
      onPress={list.loadNextPage}
    />
  )
}
