import type { ReactNode } from 'react'

import type { Option } from './Option'
import { OptionList } from './OptionList'
import { Sheet } from './Sheet'

interface OptionSheetProps<Value> {
  title: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
  onClose: () => void
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function handleChange(nextValue: Value): void {
    onChange(nextValue)
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </Sheet>
  )
}
