import ImageUp from 'lucide-react-native/icons/image-up'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

import { Button, type ButtonProps } from '@/components/Button'

import type { ImageUpload } from './useImageUpload'

interface UploadButtonProps extends Pick<ButtonProps, 'label' | 'className'> {
  upload: ImageUpload
}

/** Starts `upload`, or cancels it while it runs. */
export function UploadButton({ upload, label, className }: UploadButtonProps): ReactNode {
  const actionProps =
    upload.progress === undefined
      ? { label, icon: ImageUp, onPress: upload.chooseImage }
      : { label: 'Cancel upload', icon: X, onPress: upload.cancelUpload }
  return <Button variant="subtle" size="medium" className={className} {...actionProps} />
}
