import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { renderAsEditor } from '@tests/editorRecords'
import { mockApi } from '@tests/mockApi'

const buildCounts = (screenView, visitTap) => ({ screenView, visitTap, filterUsed: 0 })

const REPORT = {
  totals: buildCounts(1500, 9),
  days: [
    { day: '2027-07-09', counts: buildCounts(1200, 2) },
    { day: '2027-07-10', counts: buildCounts(300, 7) },
  ],
  screens: [
    { screen: 'events', counts: buildCounts(900, 1) },
    { screen: 'guides', counts: buildCounts(400, 0) },
    { screen: 'eventDetail', counts: buildCounts(200, 8) },
  ],
}

function renderUsage(report = REPORT) {
  mockApi.onGet('/editor/usage').reply(200, report)
  return renderAsEditor('/editor/usage')
}

it('names the busiest day in the accessible name of the chart', async () => {
  await renderUsage()

  expect(screen.getByLabelText('Chart by day. Busiest day: 1,200 on Fri, Jul 9')).toBeOnTheScreen()
})

it('ranks the screens by the selected count', async () => {
  await renderUsage()

  await pressControl('radio', 'Site visits')

  const screenNames = screen.getAllByText(/^(Event|Guide)/).map(({ props }) => props.children)
  expect(screenNames).toEqual(['Event details', 'Events'])
})

it('names no busiest day when every count is 0', async () => {
  await renderUsage()

  await pressControl('radio', 'Filters used')

  expect(screen.getByText('None so far')).toBeOnTheScreen()
})

it('lists the count of each day as text', async () => {
  await renderUsage()

  await pressButton('See each day')

  expect(screen.getByText('Sat, Jul 10')).toBeOnTheScreen()
  expect(screen.getByText('300')).toBeOnTheScreen()
})

it('shows the empty state without usage', async () => {
  await renderUsage({ totals: buildCounts(0, 0), days: [], screens: [] })

  expect(screen.getByRole('heading', { name: 'Nothing to count yet' })).toBeOnTheScreen()
})
