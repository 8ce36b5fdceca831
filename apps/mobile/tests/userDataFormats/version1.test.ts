// version1.json holds what release 1.0 stores on a phone. Never edit its items to make a test pass:
// every later release must still read them.
import AsyncStorage from '@react-native-async-storage/async-storage'

import { configureApiClient } from '@/api/client'
import { DATA_COLLECTION_PREFERENCE } from '@/features/analytics/dataCollection'
import { BOOKMARKS } from '@/features/bookmarks/bookmarks'
import { CALENDAR_COPIES } from '@/features/deviceCalendar/calendarCopies'
import { TOWN_FILTER_PREFERENCE } from '@/features/events/list/useListControls'
import { DRAFT } from '@/features/submissions/draft'
import { RECEIPTS } from '@/features/submissions/receipts'
import { flushSubmissionQueue } from '@/features/submissions/submissionQueue'
import { readAllUserData } from '@/storage/userData'
import { createUserDataStore } from '@/storage/userDataStore'
import { APPEARANCE_PREFERENCE } from '@/theme/appearancePreference'

import { mockSubmissionServer } from '../fakeSubmissionServer'
import STORAGE_ITEMS from './version1.json'

async function openStore() {
  await AsyncStorage.multiSet(
    Object.entries(STORAGE_ITEMS).map(([key, item]) => [key, JSON.stringify(item)]),
  )
  return createUserDataStore(await readAllUserData())
}

test.each([
  ['userData:appearance', APPEARANCE_PREFERENCE],
  ['userData:dataCollection', DATA_COLLECTION_PREFERENCE],
  ['userData:townFilter', TOWN_FILTER_PREFERENCE],
  ['userData:bookmarks', BOOKMARKS],
  ['userData:calendarCopies', CALENDAR_COPIES],
  ['userData:submissionDraft', DRAFT],
  ['userData:submissionReceipts', RECEIPTS],
])('reads every field of %s', async (storageKey, entry) => {
  const store = await openStore()

  // A later schema may add fields that have defaults.
  expect({ value: store.getValue(entry) }).toMatchObject({ value: STORAGE_ITEMS[storageKey].value })
})

test('sends the submission that was queued before an upgrade', async () => {
  configureApiClient({ apiUrl: '' })
  const server = mockSubmissionServer()
  const store = await openStore()

  await flushSubmissionQueue(store)

  expect(server.submissions).toMatchObject([
    {
      id: '1a7e3c52-94b0-4f68-8d21-5c0b9e7a4f13',
      contact: 'organizer@example.com',
      payload: {
        title: 'Artisans’ Market',
        startsAt: '2027-07-13T10:00:00-04:00',
        endsAt: '2027-07-13T14:00:00-04:00',
        occurrenceDates: ['2027-07-13', '2027-07-15', '2027-07-22'],
        lat: 41.38,
        lng: -70.67,
      },
    },
  ])
})
