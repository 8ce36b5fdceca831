import { screen } from '@testing-library/react-native'
import { pressControl } from '@tests/actions'
import { renderApp, restartApp } from '@tests/renderApp'
import { failStorageWrites } from '@tests/storageFaults'

it('applies the selected theme', async () => {
  await renderApp('/appearance')

  await pressControl('radio', 'Dark')

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F3EEE4' })
})

it('applies the selected theme to native controls', async () => {
  const { services } = await renderApp('/appearance')

  await pressControl('radio', 'Dark')

  expect(services.appearance.applyPreference).toHaveBeenLastCalledWith('dark')
})

it('keeps the theme after a restart', async () => {
  await renderApp('/appearance')
  await pressControl('radio', 'Dark')

  await restartApp('/more')

  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/)
})

it('reports a failed write', async () => {
  await renderApp('/appearance')
  failStorageWrites()

  await pressControl('radio', 'Dark')

  expect(screen.getByText(/^That setting couldn’t be saved/)).toBeOnTheScreen()
})
