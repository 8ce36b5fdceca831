import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { buildEvent, buildGuide, buildWeekend } from '@tests/factories'
import { renderApp } from '@tests/renderApp'
import { Linking } from 'react-native'

const ID = '7f9c24e5-1b1d-4c57-9f0e-2a3b4c5d6e7f'

/** Without an initial route, expo-router asks expo-linking on iOS and `Linking` on Android. */
function launchFromUrl(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url)
  Linking.getInitialURL.mockResolvedValue(url)
  return renderApp(null, {
    events: [buildEvent({ id: ID, title: 'Concert' })],
    weekends: [buildWeekend({ id: ID, title: 'Fair' })],
    guides: [buildGuide({ id: ID, title: 'Beach days' })],
  })
}

it.each([
  [`https://tidings.example/share/events/${ID}`, 'Concert'],
  [`https://tidings.example/share/events/${ID}/?utm_source=mail`, 'Concert'],
  [`https://tidings.example/share/weekends/${ID}`, 'Fair'],
  [`https://tidings.example/share/guides/${ID}`, 'Beach days'],
  [`tidings://events/${ID}`, 'Concert'],
  [`tidings://weekends/${ID}`, 'Fair'],
  [`tidings://guides/${ID}`, 'Beach days'],
  ['tidings://events', 'Events'],
  ['https://tidings.example/share/venues/1', 'Nothing here'],
])('opens %s from a cold start', async (url, expectedHeading) => {
  await launchFromUrl(url)

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
})

it.each([
  ['events', 'Events'],
  ['weekends', 'Weekends'],
  ['guides', 'Guides'],
])('goes back from /share/%s/{id} to the %s tab', async (collection, expectedTab) => {
  await launchFromUrl(`https://tidings.example/share/${collection}/${ID}`)

  await pressButton('Back')

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected()
})

it.each(['events', 'weekends'])(
  'shares the link to /share/%s/{id} from a detail',
  async (collection) => {
    const { services } = await launchFromUrl(`tidings://${collection}/${ID}`)

    await pressButton('Share')

    const [{ message }] = services.shareSheet.shareText.mock.lastCall
    expect(message.split('\n')).toContain(`https://tidings.example/share/${collection}/${ID}`)
  },
)
