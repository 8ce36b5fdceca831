import Eye from 'lucide-react-native/icons/eye'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { ChipRow } from '@/components/ChipRow'
import { FieldFrame } from '@/components/form/FieldFrame'
import { Input } from '@/components/form/Input'
import { useField } from '@/components/form/useField'
import { Text } from '@/components/Text'
import { GuideBody } from '@/features/guides/GuideBody'

import type { GuideValues } from './guideValues'

const PREVIEW_OPTIONS = [
  { value: false, label: 'Write', icon: PenLine },
  { value: true, label: 'Preview', icon: Eye },
]
const SYNTAX_HINT =
  'Start a line with ## for a heading, - for a list or > for a tip. In a sentence, use **bold** and [words](https://example.com).'
const MIN_INPUT_HEIGHT = 320

export function BodyField(): ReactNode {
  const [isPreviewing, setIsPreviewing] = useState(false)
  const { value, onChange, isInvalid, frameProps } = useField<GuideValues, 'bodyMarkdown'>({
    name: 'bodyMarkdown',
    label: 'Text',
    hint: isPreviewing ? undefined : SYNTAX_HINT,
  })
  return (
    <FieldFrame {...frameProps}>
      <View className="gap-3">
        <ChipRow
          accessibilityLabel="Write or preview"
          options={PREVIEW_OPTIONS}
          value={isPreviewing}
          onChange={setIsPreviewing}
        />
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
