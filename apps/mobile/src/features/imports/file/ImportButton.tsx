import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { useShowToast } from '@/components/ToastProvider'
import { formatCount } from '@/domain/textFormats'
import { reviewQueueQuery } from '@/features/review/queries'

import { getReviewHref } from '../reviewHref'
import type { ImportRequest } from './importRequest'
import { useImportUpload } from './useImportUpload'

interface ImportButtonProps {
  request: ImportRequest
  /** The number of new and changed events in the preview of `request`. */
  eventCount: number
}

/** Imports the previewed file, then replaces the screen with that file's review items. */
export function ImportButton({ request, eventCount }: ImportButtonProps): ReactNode {
  const queryClient = useQueryClient()
  const showToast = useShowToast()
  const { mutation: upload, progress } = useImportUpload({
    isDryRun: false,
    async onSuccess({ counts }) {
      void queryClient.invalidateQueries()
      // Review would otherwise open on its cached queue, which lacks the imported events.
      await queryClient.prefetchQuery(reviewQueueQuery)
      showToast({ message: `Imported ${formatCount(counts.new + counts.changed, 'event')}` })
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  })
  const pendingLabel = progress < 1 ? `Uploading ${Math.round(progress * 100)}%` : 'Importing…'

  function importFile(): void {
    // Unlike the callbacks above, this one does not run after the editor has left the preview.
    upload.mutate(request, { onSuccess: () => router.replace(getReviewHref(request.file.name)) })
  }

  return (
    <Button
      label={upload.isPending ? pendingLabel : `Import ${formatCount(eventCount, 'event')}`}
      isPending={upload.isPending}
      className="grow"
      onPress={importFile}
    />
  )
}
