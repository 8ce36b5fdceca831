import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { renderAsEditor } from '@tests/editorRecords'
import { mockApi } from '@tests/mockApi'
import { buildEditorSummary } from '@tests/reviewFactories'

function mockSummary(overrides) {
  mockApi.onGet('/editor/summary').reply(200, buildEditorSummary(overrides))
}

it('shows the counts', async () => {
  mockSummary()

  await renderAsEditor('/editor')

  expect(screen.getByText('12 waiting')).toBeOnTheScreen()
  expect(screen.getByText('9 upcoming, 3 featured')).toBeOnTheScreen()
  expect(screen.getByText('6 published, 1 draft')).toBeOnTheScreen()
})

it('groups the digits of a count', async () => {
  mockSummary({ upcomingEventCount: 1240 })

  await renderAsEditor('/editor')

  expect(screen.getByText('1,240 upcoming')).toBeOnTheScreen()
})

it('warns when maxEventDate is near', async () => {
  mockSummary({ maxEventDate: '2027-08-31', isMaxEventDateNear: true })

  await renderAsEditor('/editor')

  expect(screen.getByText(/no dates after Aug 31, 2027/)).toBeOnTheScreen()
})

it('loads the counts on Retry', async () => {
  await renderAsEditor('/editor')
  mockSummary()

  await pressButton('Retry')

  expect(screen.getByText('12 waiting')).toBeOnTheScreen()
})

it('refetches the counts when it regains focus', async () => {
  mockSummary()
  await renderAsEditor('/editor')
  await pressButton('Usage')
  mockSummary({ reviewItemCount: 0 })

  await pressButton('Back')

  expect(screen.getByText('All caught up')).toBeOnTheScreen()
})

it.each([
  ['Review', '/editor/review'],
  ['Events', '/editor/events'],
  ['Weekends', '/editor/weekends'],
  ['Guides', '/editor/guides'],
  ['Sponsors', '/editor/sponsors'],
  ['Venues', '/editor/venues'],
  ['Import a file', '/editor/import'],
  ['Import sources', '/editor/import-sources'],
  ['Change password', '/editor/password'],
])('opens %s at %s', async (name, pathname) => {
  await renderAsEditor('/editor')

  await pressButton(name)

  expect(screen).toHavePathname(pathname)
})
