import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'

import { useMaxEventDate } from '@/features/config/queries'
import { createEventFormSchema } from '@/features/eventForm/eventFormSchema'

import { scheduleStatusSchema } from '../listings/scheduleStatusValues'
import type { EventValues } from './eventValues'

/** Past dates are left to the server, which accepts them for an event that has already begun. */
export function useEventForm(defaultValues: EventValues): UseFormReturn<EventValues> {
  const maxDate = useMaxEventDate()
  const schema = createEventFormSchema({ maxDate }).safeExtend(scheduleStatusSchema.shape)
  return useForm<EventValues>({ resolver: zodResolver(schema), defaultValues })
}
