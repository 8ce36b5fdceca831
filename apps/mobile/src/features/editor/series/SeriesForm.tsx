import type { ReactNode } from 'react'

import type { EditorSeries } from '@/api/generated/types.gen'
import { Text } from '@/components/Text'
import { EventFields } from '@/features/eventForm/EventFields'
import { toFormFieldName } from '@/features/eventForm/eventFormValues'

import { NewEventForm } from '../events/NewEventForm'
import { useEventForm } from '../events/useEventForm'
import { RecordForm } from '../records/RecordForm'
import { SERIES_TYPE } from './seriesType'
import { toSeriesValues } from './seriesValues'
import { submitSeries } from './submitSeries'

export function SeriesForm({ record }: { record: EditorSeries | undefined }): ReactNode {
  return record ? <StoredSeriesForm series={record} /> : <NewEventForm original={undefined} />
}

function StoredSeriesForm({ series }: { series: EditorSeries }): ReactNode {
  const form = useEventForm(toSeriesValues(series))
  const publishedCount = series.events.filter((event) => event.status === 'approved').length
  const publishedText = publishedCount > 0 ? `, including ${publishedCount} already published` : ''
  return (
    <RecordForm
      recordType={SERIES_TYPE}
      record={series}
      form={form}
      saveRecord={submitSeries}
      toFieldName={toFormFieldName}
      isPublished={series.referenceEvent.status === 'approved'}
    >
      <Text variant="note" color="body-foreground" className="px-1">
        What you change applies to every date{publishedText}. A date you leave out is deleted.
      </Text>
      <EventFields canRepeat />
    </RecordForm>
  )
}
