import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { renderApp } from '@tests/renderApp'

it('subscribes to the weekends feed by default', async () => {
  const { services } = await renderApp('/subscribe')

  await pressButton('Subscribe')

  expect(services.links.openCalendarSubscription).toHaveBeenCalledWith(
    'https://tidings.example/weekends.ics',
  )
})

it('shares the link of a filtered events feed', async () => {
  const { services } = await renderApp('/subscribe')
  await pressControl('radio', 'Events')
  await pressButton('Town')
  await pressControl('radio', 'Edgartown')
  await pressButton('Kind')
  await pressControl('radio', 'Music')

  await pressButton('Share')

  expect(services.shareSheet.shareText).toHaveBeenCalledWith({
    title: 'Music in Edgartown',
    message: 'https://tidings.example/calendar.ics?town=edgartown&category=music',
  })
})

it('suggests sharing if no calendar app opens', async () => {
  const { services } = await renderApp('/subscribe')
  services.links.openCalendarSubscription.mockRejectedValue(new Error('No handler for webcal:'))

  await pressButton('Subscribe')

  expect(
    screen.getByText('No calendar app opened. Try sharing the link instead.'),
  ).toBeOnTheScreen()
})
