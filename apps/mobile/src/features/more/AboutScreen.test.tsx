import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { renderApp } from '@tests/renderApp'

it('opens an email to the contact address', async () => {
  const { services } = await renderApp('/about')

  await pressButton('Write to the editor')

  expect(services.links.openExternalApp).toHaveBeenCalledWith('mailto:hello@tidings.example')
})

it('credits the shoreline data', async () => {
  await renderApp('/about')

  expect(screen.getByText(/GSHHG.*LGPL-3\.0-or-later/)).toBeOnTheScreen()
})
