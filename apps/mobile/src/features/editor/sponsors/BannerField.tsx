import type { ReactNode } from 'react'

import { Card } from '@/components/Card'
import { FieldFrame } from '@/components/form/FieldFrame'
import { useField } from '@/components/form/useField'
import { UploadProgress } from '@/components/UploadProgress'

import { UploadButton } from '../images/UploadButton'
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
    hint: 'Best at 1200 × 200 pixels.',
  })
  const upload = useImageUpload(onChange)
  return (
    <FieldFrame {...frameProps} errorMessage={upload.errorMessage ?? frameProps.errorMessage}>
      <Card className="gap-3 p-3">
        <BannerPreview url={bannerUrl} />
        <UploadProgress progress={upload.progress} />
        <UploadButton upload={upload} label={bannerUrl ? 'Replace banner' : 'Upload banner'} />
      </Card>
    </FieldFrame>
  )
}
