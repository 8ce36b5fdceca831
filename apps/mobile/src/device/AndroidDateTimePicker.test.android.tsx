import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { AndroidDateTimePicker } from './AndroidDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const PROPS = {
  mode: 'time',
  title: 'Starts',
  value: '19:00',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
}

function openDialog() {
  render(<AndroidDateTimePicker {...PROPS} />)
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

it('opens the dialog in the island time zone', () => {
  expect(openDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-15T19:00:00-05:00'),
    timeZoneName: 'America/New_York',
  })
})

it('confirms the selection in island time', () => {
  openDialog().onValueChange({}, new Date('2027-01-15T20:15:00-05:00'))

  expect(PROPS.onConfirm).toHaveBeenCalledWith('20:15')
})

it.each(['onDismiss', 'onError'])('reports a dismissal after %s', (callbackName) => {
  openDialog()[callbackName]()

  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1)
})

it('does not reopen the dialog when a callback prop changes', () => {
  openDialog()

  screen.rerender(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

it('closes the dialog on unmount', () => {
  openDialog()

  screen.unmount()

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time')
})
