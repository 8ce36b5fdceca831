import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { buildGuide, buildGuidePlace } from '@tests/factories'
import { createFakeServices } from '@tests/fakeServices'
import { renderApp } from '@tests/renderApp'

const GUIDE_ID = '7f9c24e5-1b1d-4c57-9f0e-2a3b4c5d6e7f'

function renderGuide(fields, options) {
  return renderApp(`/guides/${GUIDE_ID}`, {
    guides: [buildGuide({ id: GUIDE_ID, ...fields })],
    ...options,
  })
}

it('renders a Markdown heading with the heading role', async () => {
  await renderGuide({ bodyMarkdown: '## At the cliffs' })

  expect(screen.getByRole('heading', { name: 'At the cliffs' })).toBeOnTheScreen()
})

it('numbers the items of an ordered list', async () => {
  await renderGuide({ bodyMarkdown: '1. Ferry\n1. Bus' })

  expect(screen.getByText('2.')).toBeOnTheScreen()
})

it('opens a link in the in-app browser', async () => {
  const { services } = await renderGuide({
    bodyMarkdown: 'See the [timetable](https://example.com/bus).',
  })

  await pressControl('link', 'timetable')

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/bus')
})

it('refuses a link with an unsupported scheme', async () => {
  await renderGuide({ bodyMarkdown: '[Text us](sms:5085550142)' })

  await pressControl('link', 'Text us')

  expect(screen.getByText('That link can’t be opened on this device.')).toBeOnTheScreen()
})

it('repeats a link as a button for a screen reader', async () => {
  const services = createFakeServices({ isScreenReaderEnabled: true })

  await renderGuide({ bodyMarkdown: 'See the [timetable](https://example.com/bus).' }, { services })

  expect(screen.getByRole('button', { name: 'timetable' })).toBeOnTheScreen()
})

it('calls a recommended place', async () => {
  const { services } = await renderGuide({ places: [buildGuidePlace({ phone: '508-555-0142' })] })

  await pressButton('Call Gay Head Light')

  expect(services.links.openExternalApp).toHaveBeenCalledWith('tel:+15085550142')
})

it('searches for directions by place, town and state', async () => {
  const { services } = await renderGuide({ places: [buildGuidePlace({ town: 'aquinnah' })] })

  await pressButton('Directions to Gay Head Light')

  expect(services.links.openDirections).toHaveBeenCalledWith({
    searchQuery: 'Gay Head Light, Aquinnah, MA',
    coordinates: null,
  })
})

it('shares the title and the link on separate lines', async () => {
  const { services } = await renderGuide({ title: 'Beach days' })

  await pressButton('Share')

  expect(services.shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Beach days',
    message: `Beach days\nhttps://tidings.example/share/guides/${GUIDE_ID}`,
  })
})

it('shows the not-found state for an unknown id', async () => {
  await renderApp(`/guides/${GUIDE_ID}`)

  expect(screen.getByRole('heading', { name: 'This guide isn’t listed' })).toBeOnTheScreen()
})

it('goes back to the Guides tab after a cold start', async () => {
  await renderGuide()

  await pressButton('Back')

  expect(screen.getByRole('tab', { name: 'Guides' })).toBeSelected()
})
