import { screen } from '@testing-library/react-native'
import { enterText, pickDateTime, pressButton, pressControl, setSwitch } from '@tests/actions'
import { buildEditorEvent, buildEditorSponsor, buildEditorWeekend } from '@tests/editorFactories'
import {
  mockBatchDecisions,
  mockEditorRecords,
  renderAsEditor,
  SAVED_VERSION,
} from '@tests/editorRecords'
import { buildScheduleItem } from '@tests/factories'
import { getRequestBodies, mockApi } from '@tests/mockApi'

async function openWeekend(overrides) {
  const weekend = buildEditorWeekend(overrides)
  mockEditorRecords('weekends', [weekend])
  await renderAsEditor(`/editor/weekends/${weekend.id}`)
  return weekend
}

async function postponeByOneWeek() {
  await openWeekend({ schedule: [buildScheduleItem({ day: '2027-08-12' })] })
  await pickDateTime('First day', '2027-08-19')
  await pickDateTime('Last day', '2027-08-22')
}

const getSavedBody = () => getRequestBodies('put', '/weekends/')[0]

it('features a weekend with an order and a sponsor', async () => {
  const sponsor = buildEditorSponsor()
  mockEditorRecords('sponsors', [sponsor])
  await openWeekend()
  await setSwitch('Featured', true)
  await enterText('Order in the carousel', '2')
  await pressButton('Sponsor (optional), None')
  await pressButton(/^Harbor Cycles/)

  await pressButton('Save')

  expect(getSavedBody()).toMatchObject({ featured: true, featureOrder: 2, sponsorId: sponsor.id })
})

it('names a picked sponsor although its reload fails', async () => {
  mockApi.onGet(/^\/editor\/sponsors\//).networkErrorOnce()
  mockEditorRecords('sponsors', [buildEditorSponsor()])
  await openWeekend()
  await pressButton('Sponsor (optional), None')

  await pressButton(/^Harbor Cycles/)

  expect(screen.getByRole('button', { name: 'Sponsor (optional), Harbor Cycles' })).toBeVisible()
})

it('fills a schedule item from its linked event', async () => {
  const event = buildEditorEvent({ startsAt: '2027-08-13T19:00:00-04:00' })
  mockEditorRecords('events', [event])
  await openWeekend()
  await pressButton('Add an item')
  await pressButton('Linked event (optional), None')
  await pressButton(/^Harbor Band Concert/)

  await pressButton('Save')

  expect(getSavedBody().schedule).toEqual([
    {
      title: 'Harbor Band Concert',
      day: '2027-08-13',
      time: '19:00',
      place: 'Old Whaling Church',
      eventId: event.id,
    },
  ])
})

it.each([
  ['Parade', 'Fireworks'],
  ['Fireworks', 'Parade'],
])('removes the schedule item %s and keeps %s', async (removedTitle, title) => {
  await openWeekend({
    schedule: [buildScheduleItem({ title: 'Parade' }), buildScheduleItem({ title: 'Fireworks' })],
  })
  await pressButton(new RegExp(removedTitle))
  await pressButton('Remove')

  await pressButton('Save')

  expect(getSavedBody().schedule).toMatchObject([{ title }])
})

it('expands a schedule item that is outside the weekend, with its error', async () => {
  await postponeByOneWeek()

  await pressButton('Save')

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one of the weekend’s days.')
})

it('moves the schedule to the new dates on request', async () => {
  await postponeByOneWeek()
  await pressButton('Move the schedule to Aug 19')

  await pressButton('Save')

  expect(getSavedBody().schedule).toMatchObject([{ day: '2027-08-19' }])
})

it('replaces an uploaded cover with an illustration', async () => {
  await openWeekend({ coverUrl: 'https://example.com/cover.webp' })
  await pressButton('Illustrations')
  await pressControl('radio', 'parade')

  await pressButton('Save')

  expect(getSavedBody()).toMatchObject({ illustrationKey: 'parade', coverUrl: null })
})

it('publishes a pending weekend', async () => {
  mockBatchDecisions()
  const weekend = await openWeekend({ status: 'pending' })

  await pressButton('Publish')

  expect(getRequestBodies('post', '/review/approve')).toEqual([
    { items: [{ id: weekend.id, updatedAt: SAVED_VERSION }] },
  ])
})
