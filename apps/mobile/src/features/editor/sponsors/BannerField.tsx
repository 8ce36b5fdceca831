import ImageUp from 'lucide-react-native/icons/image-up'
import type { ReactNode } from 'react'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { FieldFrame } from '@/components/form/FieldFrame'
import { useField } from '@/components/form/useField'
import { UploadProgress } from '@/components/UploadProgress'

import { useImageUpload } from '../images/useImageUpload'
import { BannerPreview } from './BannerPreview'
import type { SponsorValues } from './sponsorValues'

export function BannerField(): ReactNode {
  const {
    value: bannerUrl,
    onChange,
    frameProps,
  } = useField<SponsorValues, 'bannerUrl'>({
    name: 'bannerUrl',
    label: 'Banner',
    hint: '1200 × 200 pixels fits exactly. Other shapes are cropped as shown.',
  })
  const upload = useImageUpload(onChange)
  return (
    <FieldFrame {...frameProps} errorMessage={upload.errorMessage ?? frameProps.errorMessage}>
      <Card className="gap-3 p-3">
        <BannerPreview url={bannerUrl} />
        <UploadProgress progress={upload.progress} />
        <Button
          label={bannerUrl ? 'Replace banner' : 'Upload banner'}
          icon={ImageUp}
          variant="subtle"
          size="medium"
          isPending={upload.progress !== undefined}
          onPress={upload.chooseImage}
        />
      </Card>
    </FieldFrame>
  )
}
