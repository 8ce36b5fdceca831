import type { ReactNode } from 'react'
import { type Control, type FieldValues, useFormState } from 'react-hook-form'

import { Button } from '@/components/Button'
import { ErrorMessage } from '@/components/form/FieldFrame'

interface SubmitButtonProps<Values extends FieldValues> {
  control: Control<Values>
  label: string
  onPress: () => void
}

/** The main button of an account form, below the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control })
  return (
    <>
      <ErrorMessage message={errors.root?.message} />
      <Button isPending={isSubmitting} {...buttonProps} />
    </>
  )
}
