// The text fields that events and weekends share.
import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { TextField, URL_INPUT_PROPS } from '@/components/form/TextField'

export function TitleField({ placeholder }: { placeholder: string }): ReactNode {
  const { control } = useFormContext<{ title: string }>()
  return (
    <TextField
      control={control}
      name="title"
      label="Title"
      placeholder={placeholder}
      autoCapitalize="words"
    />
  )
}

export function WebsiteField(): ReactNode {
  const { control } = useFormContext<{ url: string }>()
  return (
    <TextField
      control={control}
      name="url"
      label="Website (optional)"
      placeholder="Tickets or details"
      {...URL_INPUT_PROPS}
    />
  )
}

export function DescriptionField(): ReactNode {
  const { control } = useFormContext<{ description: string }>()
  return (
    <TextField
      control={control}
      name="description"
      label="Description (optional)"
      placeholder="What should people know before they go?"
      multiline
    />
  )
}
