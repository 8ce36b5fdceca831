import { clsx } from 'clsx'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import {
  Children,
  type PropsWithChildren,
  type ReactNode,
  use,
  useImperativeHandle,
  useRef,
} from 'react'
import type { Control, FieldPathByValue, FieldValues, RefCallBack } from 'react-hook-form'
import { View } from 'react-native'

import { useAnnouncement, useIsLargeText } from '@/services/accessibility'

import { Icon } from '../Icon'
import { ScrollToFieldContext } from '../screens/FormScreen'
import { Text } from '../Text'

/** Binds a field to the react-hook-form value at `name`, whose type must be `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>
  name: FieldPathByValue<Values, Value>
  label: string
  hint?: string
}

export interface FieldFrameProps extends PropsWithChildren {
  label: string
  hint?: string
  errorMessage?: string
  /** The controller's `field.ref`, through which a failed submit scrolls to the first error. */
  controllerRef?: RefCallBack
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  controllerRef,
  children,
}: FieldFrameProps): ReactNode {
  const viewRef = useRef<View>(null)
  const scrollToField = use(ScrollToFieldContext)
  useImperativeHandle(controllerRef, () => ({ focus: () => scrollToField?.(viewRef.current) }))

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {/* The control repeats the label as its accessible name. */}
      <Text aria-hidden variant="metadataStrong" color="muted-foreground" className="px-1">
        {label}
      </Text>
      {children}
      <ErrorMessage message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Text variant="metadata" color="muted-foreground" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  )
}

export function ErrorMessage({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} size={16} color="destructive" />
      <Text role="alert" variant="metadataStrong" color="destructive" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

/** Fields of equal width side by side, which stack under large text. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-2'}>
      {Children.map(
        children,
        (field) => field && <View className={clsx(!isLargeText && 'flex-1')}>{field}</View>,
      )}
    </View>
  )
}
