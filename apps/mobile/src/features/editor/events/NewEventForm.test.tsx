import { enterText, pickDateTime, pressButton, pressControl } from '@tests/actions'
import { buildEditorEvent, buildEditorSeries } from '@tests/editorFactories'
import { mockBatchDecisions, mockEditorRecords, renderAsEditor } from '@tests/editorRecords'
import { getRequestBodies, mockApi } from '@tests/mockApi'

beforeEach(mockBatchDecisions)

async function fillNewEvent(storedSeries = []) {
  mockEditorRecords('events', [], buildEditorEvent())
  mockEditorRecords('series', storedSeries, buildEditorSeries(['approved']))
  await renderAsEditor('/editor/events/new')
  await enterText('Title', 'Story Time')
  await pickDateTime('Date', '2027-07-13')
  await pickDateTime('Starts', '10:30')
  await pressControl('radio', 'Chilmark')
  await enterText('Place', 'Chilmark Library')
}

async function repeatWeekly() {
  await pressButton(/^Repeats/)
  await pressControl('radio', 'Weekly')
  await pickDateTime('Until', '2027-07-27')
}

const getFirstRequestId = () => mockApi.history.put[0].url.split(/[/?]/)[2]

it.each([
  ['Publish', 'approved'],
  ['Save for later', 'pending'],
])('%s creates the event as %s', async (label, status) => {
  await fillNewEvent()

  await pressButton(label)

  expect(getRequestBodies('put', '/events/')).toMatchObject([
    { title: 'Story Time', startsAt: '2027-07-13T10:30:00-04:00', status },
  ])
})

it('creates a series without its skipped date', async () => {
  await fillNewEvent()
  await repeatWeekly()
  await pressControl('checkbox', 'Tue, Jul 20')

  await pressButton('Publish')

  expect(getRequestBodies('put', '/series/')[0].occurrenceDates).toEqual([
    '2027-07-13',
    '2027-07-27',
  ])
})

it('deletes the event of a timed-out create before retrying as a series', async () => {
  mockApi.onPut().timeoutOnce()
  await fillNewEvent()
  await pressButton('Publish')
  await repeatWeekly()

  await pressButton('Publish')

  expect(mockApi.history.delete).toMatchObject([{ url: `/events/${getFirstRequestId()}` }])
})

it('deletes the series of a timed-out create before retrying as one event', async () => {
  const storedSeries = []
  const series = buildEditorSeries(['approved', 'approved'])
  mockApi.onPut().timeoutOnce()
  await fillNewEvent(storedSeries)
  await repeatWeekly()
  await pressButton('Publish')
  storedSeries.push({ ...series, id: getFirstRequestId() })
  await pressButton(/^Repeats/)
  await pressControl('radio', 'Never')

  await pressButton('Publish')

  expect(mockApi.history.delete).toMatchObject([
    { url: `/events/${series.events[0].id}?scope=following` },
  ])
})
