import { type ReactNode, useState } from 'react'

import type { EditorEvent } from '@/api/generated/types.gen'

import { NewEventForm } from './NewEventForm'
import { StoredEventForm } from './StoredEventForm'

export function EventForm({ record }: { record: EditorEvent | undefined }): ReactNode {
  const [isDuplicating, setIsDuplicating] = useState(false)
  if (!record || isDuplicating) return <NewEventForm original={record} />
  return <StoredEventForm event={record} onDuplicate={() => setIsDuplicating(true)} />
}
