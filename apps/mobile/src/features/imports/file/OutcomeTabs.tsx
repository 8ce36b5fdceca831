import { clsx } from 'clsx'
import { selectionAsync } from 'expo-haptics'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { ImportCounts } from '@/api/generated/types.gen'
import { Card } from '@/components/Card'
import { useScreenWidth } from '@/components/screens/SplitView'
import { Text } from '@/components/Text'
import { formatNumber } from '@/domain/textFormats'
import { useIsLargeText } from '@/services/accessibility'

import { type Outcome, OUTCOMES } from '../outcomes'

const OUTCOME_LABELS: Record<Outcome, string> = {
  new: 'New',
  changed: 'Changed',
  unchanged: 'Unchanged',
  skipped: 'Skipped',
}

/** On a narrower screen, the longest label needs more than a quarter of the row. */
const MIN_EQUAL_TABS_WIDTH = 360

interface OutcomeTabsProps {
  counts: ImportCounts
  value: Outcome
  onChange: (outcome: Outcome) => void
}

/** Shows the count of each outcome, and selects one that has items. */
export function OutcomeTabs({ counts, value, onChange }: OutcomeTabsProps): ReactNode {
  const isLargeText = useIsLargeText()
  const hasEqualWidths = useScreenWidth() >= MIN_EQUAL_TABS_WIDTH

  function selectOutcome(outcome: Outcome): void {
    void selectionAsync()
    onChange(outcome)
  }

  return (
    <Card role="radiogroup" aria-label="Show" className="flex-row flex-wrap p-1.5">
      {OUTCOMES.map((outcome) => {
        const isEmpty = counts[outcome] === 0
        const isSelected = outcome === value && !isEmpty
        const unselectedColor = isEmpty ? 'muted-foreground' : 'foreground'
        const color = isSelected ? 'background' : unselectedColor
        return (
          <Pressable
            key={outcome}
            role="radio"
            aria-label={`${counts[outcome]} ${outcome}`}
            aria-checked={isSelected}
            disabled={isEmpty}
            onPress={() => selectOutcome(outcome)}
            className={clsx(
              'min-w-12 grow items-center rounded-field pb-2.5 pt-1.5 active:opacity-70',
              isLargeText ? 'basis-2/5' : hasEqualWidths && 'basis-0',
              isSelected && 'bg-foreground',
            )}
          >
            <Text variant="cardTitle" color={color}>
              {formatNumber(counts[outcome])}
            </Text>
            <Text variant="tag" color={color}>
              {OUTCOME_LABELS[outcome]}
            </Text>
          </Pressable>
        )
      })}
    </Card>
  )
}
