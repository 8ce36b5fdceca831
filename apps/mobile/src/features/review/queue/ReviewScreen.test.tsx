import { screen } from '@testing-library/react-native'
import {
  enterText,
  pressButton,
  pressControl,
  returnFromBackground,
  setOnline,
} from '@tests/actions'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { DECIDED_AT, renderReview } from '@tests/renderReview'
import { buildEventItem, buildWeekendItem } from '@tests/reviewFactories'

const SEEN_AT = '2027-07-02T09:00:00-04:00'
const CHANGED_AT = '2027-07-10T09:59:00-04:00'
const SUBMISSION = buildEventItem({ title: 'Porch Poetry', startsAt: '2027-07-22T19:00:00-04:00' })
const IMPORT = buildEventItem({ title: 'Book Sale' }, { source: 'import', sourceName: 'Library' })
const PROJECTED_WEEKEND = buildWeekendItem({
  hasProjectedDates: true,
  url: 'https://example.com/fair',
})

function listTitles() {
  return screen.queryAllByText(/^(Porch Poetry|Book Sale)$/).map(({ props }) => props.children)
}

async function selectAll() {
  await pressButton('Select')
  await pressButton('Select all')
}

describe('list', () => {
  it('filters by source', async () => {
    await renderReview([SUBMISSION, IMPORT])

    await pressButton('Source, all')
    await pressControl('radio', 'Library (1)')

    expect(listTitles()).toEqual(['Book Sale'])
  })

  it('shows the other sources once the filtered one is empty', async () => {
    await renderReview([SUBMISSION, IMPORT], { url: '/editor/review?source=Library' })

    await pressButton('Approve Book Sale')

    expect(listTitles()).toEqual(['Porch Poetry'])
  })

  it('names the town once when it is also the place', async () => {
    await renderReview([buildEventItem({ place: 'Edgartown' })])

    expect(screen.getAllByText('Edgartown')).toHaveLength(1)
  })

  it('opens the organizer’s site of a projected weekend', async () => {
    const { services } = await renderReview([PROJECTED_WEEKEND])

    await pressButton('Organizer’s site for Agricultural Fair')

    expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://example.com/fair')
  })
})

describe('single decision', () => {
  it('sends updatedAt with an approval', async () => {
    await renderReview([SUBMISSION])

    await pressButton('Approve Porch Poetry')

    expect(getRequestBodies('post', `/review/${SUBMISSION.id}/approve`)).toEqual([
      { updatedAt: SEEN_AT },
    ])
  })

  it('reopens with the updatedAt of the decision on Undo', async () => {
    await renderReview([SUBMISSION])
    await pressButton('Approve Porch Poetry')

    await pressButton('Undo')

    expect(getRequestBodies('post', '/review/reopen')).toEqual([
      { items: [{ id: SUBMISSION.id, updatedAt: DECIDED_AT }] },
    ])
  })

  it('lists the item again after Undo', async () => {
    await renderReview([SUBMISSION])
    await pressButton('Approve Porch Poetry')

    await pressButton('Undo')

    expect(listTitles()).toEqual(['Porch Poetry'])
  })

  it('rejects with the note and the updatedAt from before a refetch', async () => {
    const { queue } = await renderReview([SUBMISSION])
    await pressButton('Reject Porch Poetry')
    await enterText('Note (optional)', 'Check the date.')
    queue.items = [{ ...SUBMISSION, updatedAt: CHANGED_AT }]
    await returnFromBackground()

    await pressButton('Reject it')

    expect(getRequestBodies('post', `/review/${SUBMISSION.id}/reject`)).toEqual([
      { note: 'Check the date.', updatedAt: SEEN_AT },
    ])
  })

  it('keeps the note when the rejection fails', async () => {
    await renderReview([SUBMISSION])
    await pressButton('Reject Porch Poetry')
    await enterText('Note (optional)', 'Check the date.')
    await setOnline(false)

    await pressButton('Reject it')

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t reach Tidings/)
    expect(screen.getByDisplayValue('Check the date.')).toBeOnTheScreen()
  })

  it('rejects an import without asking for a note', async () => {
    await renderReview([IMPORT])

    await pressButton('Reject Book Sale')

    expect(screen.getByText('Rejected “Book Sale”')).toBeOnTheScreen()
  })

  it('shows the message of a 409', async () => {
    mockApi.onPost(/approve$/).reply(409, { message: 'Another editor already rejected it.' })
    await renderReview([SUBMISSION])

    await pressButton('Approve Porch Poetry')

    expect(screen.getByText('Not approved. Another editor already rejected it.')).toBeOnTheScreen()
  })
})

describe('batch approval', () => {
  it('approves 150 items in three presses', async () => {
    await renderReview(Array.from({ length: 150 }, () => buildEventItem()))

    await selectAll()
    await pressButton('Approve 150')

    expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen()
  })

  it('sends only the checked items', async () => {
    await renderReview([SUBMISSION, IMPORT])
    await pressButton('Select')
    await pressControl('checkbox', /Book Sale/)

    await pressButton('Approve 1')

    expect(getRequestBodies('post', '/review/approve')).toEqual([
      { items: [{ id: IMPORT.id, updatedAt: SEEN_AT }] },
    ])
  })

  it('skips a projected weekend on Select all', async () => {
    await renderReview([SUBMISSION, PROJECTED_WEEKEND])

    await selectAll()

    expect(screen.getByRole('checkbox', { name: /Agricultural Fair/ })).not.toBeChecked()
    expect(screen.getByText('Skipped 1 weekend with projected dates')).toBeOnTheScreen()
  })

  it('deselects an item that a refetch changes', async () => {
    const { queue } = await renderReview([SUBMISSION, IMPORT])
    await selectAll()

    queue.items = [{ ...SUBMISSION, updatedAt: CHANGED_AT }, IMPORT]
    await returnFromBackground()

    expect(screen.getByRole('checkbox', { name: /Porch Poetry/ })).not.toBeChecked()
    expect(screen.getByText('Deselected 1 item that just changed')).toBeOnTheScreen()
  })

  it('does not select an item that arrives after Select all', async () => {
    const { queue } = await renderReview([SUBMISSION])
    await selectAll()

    queue.items = [SUBMISSION, IMPORT]
    await returnFromBackground()

    expect(screen.getByRole('checkbox', { name: /Book Sale/ })).not.toBeChecked()
  })
})
