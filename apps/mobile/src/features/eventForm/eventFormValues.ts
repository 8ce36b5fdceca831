// The values of the event form, and their conversion from and to the API's records.
import type { EventCategory, EventPayload } from '@/api/generated/types.gen'
import { toOptionalText, toOptionalUrl } from '@/components/form/fieldSchemas'

import { type LocationValues, toLocationValues } from './eventLocation'
import { type PeriodValues, toEventPeriod, toPeriodValues } from './eventPeriod'
import { NO_RECURRENCE, type Recurrence } from './recurrence'

/** The fields that a submitted event and an editor's event have in common. */
type EventContent = Required<Omit<EventPayload, 'occurrenceDates'>>

export interface EventFormValues extends PeriodValues, LocationValues {
  title: string
  recurrence: Recurrence
  category: EventCategory
  priceText: string
  url: string
  phone: string
  description: string
}

export const EMPTY_EVENT_VALUES: EventFormValues = {
  title: '',
  allDay: false,
  startDate: '',
  startTime: '',
  endDate: '',
  endTime: '',
  recurrence: NO_RECURRENCE,
  town: null,
  place: '',
  address: '',
  pin: null,
  category: 'other',
  priceText: '',
  url: '',
  phone: '',
  description: '',
}

const FIELD_NAMES_BY_API_NAME: Record<string, string> = {
  startsAt: 'startDate',
  endsAt: 'endDate',
  occurrenceDates: 'recurrence.untilDate',
}

export function toEventFormValues(event: EventContent): EventFormValues {
  return {
    title: event.title,
    ...toPeriodValues(event),
    recurrence: NO_RECURRENCE,
    ...toLocationValues(event),
    category: event.category,
    priceText: event.priceText ?? '',
    url: event.url ?? '',
    phone: event.phone ?? '',
    description: event.description,
  }
}

/** `values` must have passed the event form's schema. */
export function toEventContent(values: EventFormValues): EventContent {
  if (values.town === null) throw new Error('values.town is null: values were not validated')
  return {
    title: values.title.trim(),
    ...toEventPeriod(values),
    town: values.town,
    place: values.place.trim(),
    address: toOptionalText(values.address),
    lat: values.pin?.lat ?? null,
    lng: values.pin?.lng ?? null,
    category: values.category,
    priceText: toOptionalText(values.priceText),
    url: toOptionalUrl(values.url),
    phone: toOptionalText(values.phone),
    description: values.description.trim(),
  }
}

/** Maps a `fieldErrors` key, such as "payload.startsAt", to the name of a form field. */
export function toFormFieldName(serverPath: string): string {
  const apiName = serverPath.replace(/^(payload|event)\./, '')
  return FIELD_NAMES_BY_API_NAME[apiName] ?? apiName
}
