import { screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { renderComponent } from '@tests/renderComponent'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Button } from './Button'
import { useShowToast } from './ToastProvider'

function SaveButton() {
  const showToast = useShowToast()
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
}

it('shows a toast above the open keyboard', async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }))
  await renderComponent(<SaveButton />)

  await pressButton('Save')

  expect(screen.UNSAFE_getByProps({ role: 'status' }).props.style).toEqual({ bottom: 316 })
})
