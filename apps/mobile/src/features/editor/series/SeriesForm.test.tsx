import { pressButton } from '@tests/actions'
import { buildEditorSeries } from '@tests/editorFactories'
import { mockBatchDecisions, mockEditorRecords, renderAsEditor } from '@tests/editorRecords'
import { getRequestBodies } from '@tests/mockApi'

beforeEach(mockBatchDecisions)

async function publishSeries() {
  const series = buildEditorSeries(['approved', 'rejected', 'pending'])
  mockEditorRecords('series', [series])
  await renderAsEditor(`/editor/series/${series.id}`)
  await pressButton('Publish')
  return series
}

it('sends every stored date, whatever its status', async () => {
  await publishSeries()

  expect(getRequestBodies('put', '/series/')[0].occurrenceDates).toEqual([
    '2027-07-13',
    '2027-07-20',
    '2027-07-27',
  ])
})

it('approves only the pending dates', async () => {
  const series = await publishSeries()

  expect(getRequestBodies('post', '/review/approve')).toMatchObject([
    { items: [{ id: series.events[2].id }] },
  ])
})
