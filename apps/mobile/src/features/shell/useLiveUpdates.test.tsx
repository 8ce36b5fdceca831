import { screen } from '@testing-library/react-native'
import { advanceTime } from '@tests/actions'
import { buildGuide } from '@tests/factories'
import { mockApi } from '@tests/mockApi'
import { renderApp } from '@tests/renderApp'

it('shows new content after a push message', async () => {
  const { services, content } = await renderApp('/guides')
  content.guides = [buildGuide({ title: 'Beach days' })]

  services.push.onMessage.emit({ type: 'contentChanged' })
  await advanceTime(2500)

  expect(screen.getByText('Beach days')).toBeOnTheScreen()
})

it('refetches once for a burst of push messages', async () => {
  const { services } = await renderApp('/guides')
  mockApi.resetHistory()

  services.push.onMessage.emit({ type: 'contentChanged' })
  services.push.onMessage.emit({ type: 'contentChanged' })
  await advanceTime(2500)

  expect(mockApi.history.get.filter(({ url }) => url === '/guides')).toHaveLength(1)
})
