import Palette from 'lucide-react-native/icons/palette'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Cover } from '@/components/Cover'
import { FieldFrame } from '@/components/form/FieldFrame'
import { UploadProgress } from '@/components/UploadProgress'

import type { CoverValues } from './coverValues'
import { IllustrationSheet } from './IllustrationSheet'
import { UploadButton } from './UploadButton'
import { useImageUpload } from './useImageUpload'

/** Edits the form's `cover` value. */
export function CoverField(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { field } = useController<{ cover: CoverValues }, 'cover'>({ name: 'cover' })
  const { value: cover, onChange } = field
  const upload = useImageUpload((coverUrl) => onChange({ ...cover, coverUrl }))

  function selectIllustration(illustrationKey: string): void {
    setIsSheetOpen(false)
    onChange({ illustrationKey, coverUrl: null })
  }

  return (
    <FieldFrame label="Cover" errorMessage={upload.errorMessage}>
      <Card className="gap-1.5 p-1.5">
        <View className="aspect-video overflow-hidden rounded-field bg-muted">
          <Cover source={cover} />
        </View>
        <UploadProgress progress={upload.progress} />
        <View className="flex-row flex-wrap gap-1.5">
          <Button
            label="Illustrations"
            icon={Palette}
            variant="subtle"
            size="medium"
            className="grow"
            isDisabled={upload.progress !== undefined}
            onPress={() => setIsSheetOpen(true)}
          />
          <UploadButton
            upload={upload}
            label={cover.coverUrl ? 'Replace photo' : 'Upload photo'}
            className="grow"
          />
        </View>
      </Card>
      {isSheetOpen && (
        <IllustrationSheet
          selectedKey={cover.coverUrl ? undefined : cover.illustrationKey}
          onSelect={selectIllustration}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  )
}
