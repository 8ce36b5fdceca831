import ImageUp from 'lucide-react-native/icons/image-up'
import Palette from 'lucide-react-native/icons/palette'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Cover } from '@/components/Cover'
import { FieldFrame } from '@/components/form/FieldFrame'
import { UploadProgress } from '@/components/UploadProgress'

import type { CoverValues } from './coverValues'
import { IllustrationSheet } from './IllustrationSheet'
import { useImageUpload } from './useImageUpload'

/** Edits the form's `cover` value. */
export function CoverField(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { field } = useController<{ cover: CoverValues }, 'cover'>({ name: 'cover' })
  const { value: cover, onChange } = field
  const upload = useImageUpload((coverUrl) => onChange({ ...cover, coverUrl }))
  const isUploading = upload.progress !== undefined

  function selectIllustration(illustrationKey: string): void {
    setIsSheetOpen(false)
    onChange({ illustrationKey, coverUrl: null })
  }

  return (
    <FieldFrame label="Cover" errorMessage={upload.errorMessage}>
      <View className="aspect-video overflow-hidden rounded-card bg-muted">
        <Cover source={cover} />
      </View>
      <UploadProgress progress={upload.progress} />
      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button
          label="Illustrations"
          icon={Palette}
          variant="raised"
          size="medium"
          className="grow"
          isDisabled={isUploading}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label={cover.coverUrl ? 'Replace photo' : 'Upload photo'}
          icon={ImageUp}
          variant="raised"
          size="medium"
          className="grow"
          isPending={isUploading}
          onPress={upload.chooseImage}
        />
      </View>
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
