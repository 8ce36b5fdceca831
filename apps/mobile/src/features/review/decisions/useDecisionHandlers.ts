import { useMutation, useQueryClient } from '@tanstack/react-query'

import { getErrorMessage, getErrorStatus } from '@/api/errors'
import { reopenReviewItems } from '@/api/generated/sdk.gen'
import type { Decision } from '@/api/generated/types.gen'
import { useShowToast } from '@/components/ToastProvider'

import { reviewQueueQuery } from '../queries'
import { toReference } from '../reviewItem'

interface DecisionHandlers {
  /** Removes the decided items from the queue and shows `message` with Undo. */
  handleSuccess: (decisions: Decision[], message: string) => void
  /** Shows `outcome` with the cause, and refetches, since a 404 or 409 means a stale queue. */
  handleError: (error: unknown, outcome: string) => void
}

export function useDecisionHandlers(): DecisionHandlers {
  const queryClient = useQueryClient()
  const showToast = useShowToast()

  const undoMutation = useMutation({
    mutationFn: (decisions: Decision[]) =>
      reopenReviewItems({ body: { items: decisions.map(toReference) } }),
    async onSuccess() {
      showToast({ message: 'Back in the queue' })
      await queryClient.invalidateQueries()
    },
    onError: (error) => handleError(error, 'Not undone.'),
  })

  function handleSuccess(decisions: Decision[], message: string): void {
    const decidedIds = new Set(decisions.map(({ id }) => id))
    queryClient.setQueryData(reviewQueueQuery.queryKey, (items) =>
      items?.filter(({ id }) => !decidedIds.has(id)),
    )
    void queryClient.invalidateQueries()
    showToast({ message, action: { label: 'Undo', onPress: () => undoMutation.mutate(decisions) } })
  }

  function handleError(error: unknown, outcome: string): void {
    // The sign-in screen explains a 401.
    if (getErrorStatus(error) === 401) return
    void queryClient.invalidateQueries({ queryKey: reviewQueueQuery.queryKey })
    showToast({ message: `${outcome} ${getErrorMessage(error)}` })
  }

  return { handleSuccess, handleError }
}
