import Eye from 'lucide-react-native/icons/eye'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { ChipGroup } from '@/components/form/ChipGroup'
import { FieldFrame } from '@/components/form/FieldFrame'
import { Input } from '@/components/form/Input'
import { useField } from '@/components/form/useField'
import { Text } from '@/components/Text'
import { GuideBody } from '@/features/guides/GuideBody'

import { FormattingSheet } from './FormattingSheet'
import type { GuideValues } from './guideValues'

const PREVIEW_OPTIONS = [
  { value: false, label: 'Write', icon: PenLine },
  { value: true, label: 'Preview', icon: Eye },
]
const MIN_INPUT_HEIGHT = 320

export function BodyField(): ReactNode {
  const [isPreviewing, setIsPreviewing] = useState(false)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { value, onChange, isInvalid, frameProps } = useField<GuideValues, 'bodyMarkdown'>({
    name: 'bodyMarkdown',
    label: 'Text',
  })
  return (
    <FieldFrame {...frameProps}>
      <View className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <ChipGroup
            accessibilityLabel="Write or preview"
            options={PREVIEW_OPTIONS}
            value={isPreviewing}
            onChange={setIsPreviewing}
          />
          <Button
            label="Formatting"
            variant="subtle"
            size="small"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
        {isPreviewing ? (
          <BodyPreview markdown={value} />
        ) : (
          <Input
            aria-label="Text"
            placeholder="What would you tell a friend who’s coming over?"
            value={value}
            onChangeText={onChange}
            isInvalid={isInvalid}
            style={{ minHeight: MIN_INPUT_HEIGHT }}
            multiline
            scrollEnabled={false}
          />
        )}
      </View>
      {isSheetOpen && <FormattingSheet onClose={() => setIsSheetOpen(false)} />}
    </FieldFrame>
  )
}

function BodyPreview({ markdown }: { markdown: string }): ReactNode {
  return (
    <View className="min-h-32 rounded-field border border-border p-4">
      {markdown.trim() === '' ? (
        <Text color="muted-foreground">Nothing to preview yet.</Text>
      ) : (
        <GuideBody markdown={markdown} />
      )}
    </View>
  )
}
