import { screen } from '@testing-library/react-native'
import {
  enterText,
  PHONE_WINDOW,
  pressButton,
  pressControl,
  resizeWindow,
  returnFromBackground,
  TABLET_WINDOW,
} from '@tests/actions'
import { buildEvent, buildScheduleItem } from '@tests/factories'
import { getRequestBodies } from '@tests/mockApi'
import { renderReview } from '@tests/renderReview'
import {
  buildEventItem,
  buildSeriesItem,
  buildSourceUpdateItem,
  buildWeekendItem,
} from '@tests/reviewFactories'

const CHANGED_AT = '2027-07-10T09:59:00-04:00'
const SUBMISSION = buildEventItem(
  { title: 'Porch Poetry', priceText: '$5', description: 'Bring a poem.' },
  { contact: 'poet@example.com' },
)

function renderDetail(item, options) {
  return renderReview([item], { url: `/editor/review/${item.id}`, ...options })
}

it('shows the full record when a card is pressed', async () => {
  await renderReview([SUBMISSION])

  await pressButton(/Submitted event/)

  expect(screen.getByText('$5')).toBeOnTheScreen()
  expect(screen.getByText('Bring a poem.')).toBeOnTheScreen()
})

it('links to the contact of a submission', async () => {
  await renderDetail(SUBMISSION)

  expect(screen.getByRole('link', { name: 'poet@example.com' })).toBeOnTheScreen()
})

it('shows the pin of an event on the map', async () => {
  await renderDetail(buildEventItem({ lat: 41.3906, lng: -70.5156 }))

  expect(screen.getByRole('img', { name: /a pin in Edgartown/ })).toBeOnTheScreen()
})

it('names the town once when it is also the place', async () => {
  await renderDetail(buildEventItem({ place: 'Edgartown' }))

  expect(screen.getAllByText('Edgartown')).toHaveLength(1)
})

it('shows the listed and the proposed value of a source update', async () => {
  await renderDetail(
    buildSourceUpdateItem({ place: 'Town Hall' }, { changedDetails: ['location'] }),
  )

  expect(screen.getByText('Old Whaling Church Edgartown')).toBeOnTheScreen()
  expect(screen.getByText('Town Hall Edgartown')).toBeOnTheScreen()
})

it('groups the dates of a series by month', async () => {
  const occurrenceDates = ['2027-07-20', '2027-07-27', '2027-08-03']

  await renderDetail(buildSeriesItem({ occurrenceDates }))

  expect(screen.getByText('Tue 20, Tue 27')).toBeOnTheScreen()
  expect(screen.getByText('Tue 3')).toBeOnTheScreen()
})

it('shows the details in which one date of a series differs', async () => {
  const exceptions = [{ startsAt: '2027-07-20T10:30:00-04:00', priceText: '$12' }]

  await renderDetail(buildSeriesItem({ occurrenceDates: ['2027-07-13', '2027-07-20'], exceptions }))

  expect(screen.getByText('$12')).toBeOnTheScreen()
})

it('shows the schedule of a weekend', async () => {
  await renderDetail(buildWeekendItem({ schedule: [buildScheduleItem()] }))

  expect(screen.getByText('Opening parade')).toBeOnTheScreen()
})

it('opens the listed event that the item may duplicate', async () => {
  const event = buildEvent()
  const possibleDuplicate = { id: event.id, title: event.title, day: event.firstDate }
  await renderDetail({ ...SUBMISSION, possibleDuplicate }, { events: [event] })

  await pressButton('See the listed one')

  expect(screen).toHavePathname(`/events/${event.id}`)
})

it('returns to the queue after a decision', async () => {
  await renderDetail(SUBMISSION)

  await pressButton('Approve Porch Poetry')

  expect(screen).toHavePathname('/editor/review')
})

it('shows the not-found state when the item has left the queue', async () => {
  const { queue } = await renderDetail(SUBMISSION)

  queue.items = []
  await returnFromBackground()

  expect(screen.getByRole('heading', { name: 'No longer waiting' })).toBeOnTheScreen()
})

describe('after a refetch changes the item', () => {
  beforeEach(async () => {
    const { queue } = await renderDetail(SUBMISSION)
    queue.items = [{ ...SUBMISSION, updatedAt: CHANGED_AT }]
    await returnFromBackground()
  })

  it('offers no decision', () => {
    expect(screen.queryByRole('button', { name: /Approve/ })).not.toBeOnTheScreen()
  })

  it('approves the new version once the editor has opened it', async () => {
    await pressButton('See the latest')

    await pressButton('Approve Porch Poetry')

    expect(getRequestBodies('post', '/review')).toEqual([{ updatedAt: CHANGED_AT }])
  })
})

describe('in a split view', () => {
  const weekendItem = { ...buildWeekendItem(), source: 'submission' }
  const importedItem = buildEventItem(
    { title: 'Book Sale', startsAt: '2027-07-22T10:00:00-04:00' },
    { source: 'import', sourceName: 'Library' },
  )

  beforeEach(() => renderReview([weekendItem, SUBMISSION, importedItem], { window: TABLET_WINDOW }))

  it('shows the pressed item without navigating', async () => {
    await pressButton(/Submitted event/)

    expect(screen.getByRole('heading', { name: 'Porch Poetry' })).toBeOnTheScreen()
    expect(screen).toHavePathname('/editor/review')
  })

  it('starts with the earliest date under Soonest first', async () => {
    await pressControl('radio', 'Soonest first')

    expect(screen.getByRole('heading', { name: 'Porch Poetry' })).toBeOnTheScreen()
  })

  it.each([
    ['Agricultural Fair', 'Porch Poetry'],
    ['Porch Poetry', 'Book Sale'],
    ['Book Sale', 'Porch Poetry'],
  ])('after a decision on %s, shows the adjacent item %s', async (title, expectedTitle) => {
    await pressButton(title)

    await pressButton(`Approve ${title}`)

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('shows the first item when a source filter excludes the opened one', async () => {
    await pressButton(/Imported from Library/)

    await pressButton('Source, all')
    await pressControl('radio', 'Submissions (2)')

    expect(screen.getByRole('heading', { name: 'Agricultural Fair' })).toBeOnTheScreen()
  })
})

describe('a reject note typed in a split view', () => {
  async function typeNote() {
    const { queue } = await renderReview([SUBMISSION], { window: TABLET_WINDOW })
    await pressButton('Reject Porch Poetry')
    await enterText('Note (optional)', 'Check the date.')
    return queue
  }

  it('is kept when a refetch changes the item in the pane', async () => {
    const queue = await typeNote()

    queue.items = [buildWeekendItem(), SUBMISSION]
    await returnFromBackground()

    expect(screen.getByDisplayValue('Check the date.')).toBeOnTheScreen()
  })

  it('is kept when the window becomes narrow', async () => {
    await typeNote()

    resizeWindow(PHONE_WINDOW)

    expect(screen.getByDisplayValue('Check the date.')).toBeOnTheScreen()
  })
})
