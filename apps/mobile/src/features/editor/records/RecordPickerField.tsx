import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'
import type { FieldValues } from 'react-hook-form'

import { EDITOR_KEY } from '@/api/queryClient'
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame'
import { PickerButton } from '@/components/form/PickerButton'
import { useField } from '@/components/form/useField'

import { RecordPickerSheet, type RecordSource } from './RecordPickerSheet'
import type { VersionedRecord } from './RecordType'

interface RecordPickerFieldProps<Values extends FieldValues, Item extends VersionedRecord>
  extends FieldProps<Values, string | null>, RecordSource<Item> {
  onPick?: (record: Item) => void
}

/** Holds the id of another record, or null. */
export function RecordPickerField<Values extends FieldValues, Item extends VersionedRecord>({
  control,
  name,
  label,
  hint,
  onPick,
  ...source
}: RecordPickerFieldProps<Values, Item>): ReactNode {
  const queryClient = useQueryClient()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { value: id, onChange, isInvalid, frameProps } = useField({ control, name, label, hint })
  const keyPrefix = [EDITOR_KEY, 'reference', source.recordType.name]
  const query = useQuery({
    queryKey: [...keyPrefix, id],
    queryFn: id ? () => source.recordType.loadRecord(id) : skipToken,
  })
  const fallbackText = query.isError ? 'Chosen, but it didn’t load' : 'Loading…'
  const recordTitle = query.data ? source.summarizeRecord(query.data).title : fallbackText

  function pickRecord(record: Item): void {
    setIsSheetOpen(false)
    queryClient.setQueryData([...keyPrefix, record.id], record)
    onChange(record.id)
    onPick?.(record)
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={label}
        valueText={id ? recordTitle : undefined}
        placeholder="None"
        trailingIcon={id ? undefined : ChevronDown}
        isInvalid={isInvalid}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <RecordPickerSheet {...source} onPick={pickRecord} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  )
}
