import { Alert } from 'react-native'

import { dialogs } from './dialogs'

const REQUEST = {
  title: 'Delete this event?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
}

function openDialog(request) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation()
  const result = dialogs.requestConfirmation(request)
  const [, , buttons, options] = alert.mock.lastCall
  return { result, buttons, options }
}

it.each([
  [true, 'Delete'],
  [false, 'Keep'],
])('resolves to %s when the user presses %s', async (expectedResult, label) => {
  const { result, buttons } = openDialog(REQUEST)

  buttons.find((button) => button.text === label).onPress()

  await expect(result).resolves.toBe(expectedResult)
})

it('resolves to false when Android Back dismisses the dialog', async () => {
  const { result, options } = openDialog(REQUEST)

  options.onDismiss()

  await expect(result).resolves.toBe(false)
})

it('marks the confirm button of a destructive request', () => {
  const { buttons } = openDialog({ ...REQUEST, isDestructive: true })

  expect(buttons.map((button) => button.style)).toEqual(['cancel', 'destructive'])
})
