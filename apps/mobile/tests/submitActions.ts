import AsyncStorage from '@react-native-async-storage/async-storage'

import { enterText, pickDateTime, pressControl } from './actions'
import { buildStorageItems } from './submissionFactories'

/** Fills the required fields of the submit form. */
export async function fillEventForm({ date = '2027-07-13' } = {}) {
  await enterText('Title', 'Toddler Story Time')
  await pickDateTime('Date', date)
  await pickDateTime('Starts', '10:30')
  await pressControl('radio', 'Chilmark')
  await enterText('Place', 'Chilmark Free Public Library')
}

/** Call before `renderApp`. */
export function storeSubmissionData({ draft, receipts }) {
  return AsyncStorage.multiSet(Object.entries(buildStorageItems({ draft, receipts })))
}
