import { useMutation, useQueryClient } from '@tanstack/react-query'

import { getErrorStatus } from '@/api/errors'
import { useShowToast } from '@/components/ToastProvider'

import { useFormHost } from './FormHost'
import { findRecord, type RecordType, type VersionedRecord } from './RecordType'

/** 'save' keeps the record's visibility; a new record starts unpublished. */
export type SaveIntent = 'save' | 'publish' | 'unpublish'

const SUCCESS_MESSAGES: Record<SaveIntent, string> = {
  save: 'Saved',
  publish: 'Published',
  unpublish: 'Unpublished',
}

export interface SaveRequest<Values> {
  id: string
  /** Undefined creates the record. */
  updatedAt: string | undefined
  values: Values
  intent: SaveIntent
}

/** Resolves to the record that a detail pane shows next. */
export type SaveRecord<Values> = (request: SaveRequest<Values>) => Promise<{ id: string }>

type SaveResult =
  | { kind: 'saved'; id: string }
  /** `storedRecord` is undefined if the record was deleted. */
  | { kind: 'conflict'; storedRecord: VersionedRecord | undefined }

export interface Conflict {
  isDeleted: boolean
  onOverwrite: () => void
  onDiscard: () => void
  onClose: () => void
}

interface RecordSaver<Values> {
  sendRequest: (request: SaveRequest<Values>) => void
  pendingIntent: SaveIntent | undefined
  /** Set from a 409 until the editor has chosen what to do. */
  conflict: Conflict | undefined
}

export function useSaveRecord<Values>(
  recordType: RecordType,
  saveRecord: SaveRecord<Values>,
  onError: (error: unknown) => void,
): RecordSaver<Values> {
  const host = useFormHost()
  const queryClient = useQueryClient()
  const showToast = useShowToast()
  const mutation = useMutation({
    mutationFn: attemptSave,
    onSuccess(result, { intent }) {
      if (result.kind === 'saved') showToast({ message: SUCCESS_MESSAGES[intent] })
    },
    onError,
    onSettled: () => void queryClient.invalidateQueries(),
  })

  async function attemptSave(request: SaveRequest<Values>): Promise<SaveResult> {
    try {
      return { kind: 'saved', id: (await saveRecord(request)).id }
    } catch (error) {
      if (getErrorStatus(error) !== 409) throw error
    }
    const storedRecord = await findRecord(recordType, request.id)
    // A create conflicts with its own earlier attempt if only that attempt's response was lost.
    if (storedRecord && request.updatedAt === undefined) {
      return attemptSave({ ...request, updatedAt: storedRecord.updatedAt })
    }
    return { kind: 'conflict', storedRecord }
  }

  function sendRequest(request: SaveRequest<Values>): void {
    mutation.mutate(request, {
      // Unlike the callbacks above, this one does not run after the editor has left the form.
      onSuccess(result) {
        if (result.kind === 'saved') host.closeForm(result.id)
      },
    })
  }

  function getConflict(): Conflict | undefined {
    if (!mutation.isSuccess || mutation.data.kind !== 'conflict') return undefined
    const { storedRecord } = mutation.data
    return {
      isDeleted: !storedRecord,
      onOverwrite: () => sendRequest({ ...mutation.variables, updatedAt: storedRecord?.updatedAt }),
      onDiscard: () => (storedRecord ? host.openRecord(storedRecord.id) : host.closeForm()),
      onClose: mutation.reset,
    }
  }

  return {
    sendRequest,
    pendingIntent: mutation.isPending ? mutation.variables.intent : undefined,
    conflict: getConflict(),
  }
}
