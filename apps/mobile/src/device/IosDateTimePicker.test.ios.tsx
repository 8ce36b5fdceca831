import { fireEvent, screen } from '@testing-library/react-native'
import { pressButton } from '@tests/actions'
import { renderComponent } from '@tests/renderComponent'

import { IosDateTimePicker } from './IosDateTimePicker'

const PROPS = {
  mode: 'date',
  title: 'Date',
  value: '2027-08-19',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
}

function getNativePicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker')
}

function selectInstant(timestamp) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: Date.parse(timestamp) } })
}

beforeEach(() => renderComponent(<IosDateTimePicker {...PROPS} />))

it('displays the value in the island time zone', () => {
  expect(getNativePicker().props).toMatchObject({
    date: Date.parse('2027-08-19T12:00:00-04:00'),
    timeZoneName: 'America/New_York',
  })
})

it('confirms the initial value if it is unchanged', async () => {
  await pressButton('Done')

  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-08-19')
})

it('confirms the selected island date', async () => {
  selectInstant('2027-08-21T00:00:00-04:00')

  await pressButton('Done')

  expect(PROPS.onConfirm).toHaveBeenCalledWith('2027-08-21')
})

it('discards the selection when the sheet is closed', async () => {
  selectInstant('2027-08-21T12:00:00-04:00')

  await pressButton('Close')

  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1)
  expect(PROPS.onConfirm).not.toHaveBeenCalled()
})
