import { act, screen } from '@testing-library/react-native'
import { renderComponent } from '@tests/renderComponent'

import { Text } from './Text'

it('keeps the "·" of a title under large text', async () => {
  const { services } = await renderComponent(<Text variant="rowTitle">Dinner · Dancing</Text>)

  act(() => services.accessibility.store.setState({ fontScale: 2 }))

  expect(screen.getByText('Dinner · Dancing')).toBeOnTheScreen()
})
