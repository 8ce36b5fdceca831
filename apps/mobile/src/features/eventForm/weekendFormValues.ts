// The values of the weekend form, and their conversion from and to the API's records.
import type { WeekendContent } from '@/api/generated/types.gen'
import { toOptionalUrl } from '@/components/form/fieldSchemas'
import type { IsoDate } from '@/domain/dates'
import type { Town } from '@/domain/towns'

/** A subset of `EventFormValues`, so that one form can switch between both kinds. */
export interface WeekendFormValues {
  title: string
  startDate: IsoDate
  endDate: IsoDate
  town: Town | null
  url: string
  description: string
}

export const EMPTY_WEEKEND_VALUES: WeekendFormValues = {
  title: '',
  startDate: '',
  endDate: '',
  town: null,
  url: '',
  description: '',
}

export function toWeekendFormValues(weekend: Required<WeekendContent>): WeekendFormValues {
  const { title, startDate, endDate, town, url, description } = weekend
  return { title, startDate, endDate, town, url: url ?? '', description }
}

export function toWeekendContent(values: WeekendFormValues): Required<WeekendContent> {
  return {
    title: values.title.trim(),
    startDate: values.startDate,
    endDate: values.endDate,
    town: values.town,
    url: toOptionalUrl(values.url),
    description: values.description.trim(),
  }
}
