import { screen } from '@testing-library/react-native'
import { enterText, pressButton, pressControl } from '@tests/actions'
import { buildEditorEvent, buildEditorSeries, LOADED_VERSION } from '@tests/editorFactories'
import {
  mockBatchDecisions,
  mockEditorRecords,
  renderAsEditor,
  SAVED_VERSION,
} from '@tests/editorRecords'
import { getRequestBodies, mockApi } from '@tests/mockApi'

beforeEach(mockBatchDecisions)

async function openEvent(overrides) {
  const event = buildEditorEvent(overrides)
  mockEditorRecords('events', [event], buildEditorEvent())
  await renderAsEditor(`/editor/events/${event.id}`)
  return event
}

function getDecidedIds(action) {
  return getRequestBodies('post', `/review/${action}`).flatMap(({ items }) =>
    items.map((item) => item.id),
  )
}

describe('stored event', () => {
  it('cancels with a note', async () => {
    await openEvent()
    await pressControl('radio', 'Canceled')
    await enterText('Status note (optional)', 'High winds')

    await pressButton('Save')

    expect(getRequestBodies('put', '/events/')).toMatchObject([
      { scheduleStatus: 'canceled', scheduleStatusNote: 'High winds', updatedAt: LOADED_VERSION },
    ])
  })

  it('unpublishes with the version that the save returned', async () => {
    const event = await openEvent()

    await pressButton('Unpublish')

    expect(getRequestBodies('post', '/review/reopen')).toEqual([
      { items: [{ id: event.id, updatedAt: SAVED_VERSION }] },
    ])
  })

  it('saves a pending event without approving it', async () => {
    await openEvent({ status: 'pending' })

    await pressButton('Save')

    expect(screen.getByText('Saved')).toBeOnTheScreen()
    expect(getDecidedIds('approve')).toEqual([])
  })

  it.each(['pending', 'rejected'])('publishes a %s event', async (status) => {
    const event = await openEvent({ status })

    await pressButton('Publish')

    expect(getDecidedIds('approve')).toEqual([event.id])
  })

  it('duplicates under a new id', async () => {
    const event = await openEvent()
    await pressButton('Duplicate')

    await pressButton('Publish')

    expect(mockApi.history.put[0].url).not.toContain(event.id)
  })

  it('duplicates the content without the cancellation', async () => {
    await openEvent({ scheduleStatus: 'canceled' })
    await pressButton('Duplicate')

    await pressButton('Publish')

    expect(getRequestBodies('put', '/events/')).toMatchObject([
      { title: 'Harbor Band Concert', scheduleStatus: 'scheduled' },
    ])
  })
})

describe('series member', () => {
  async function openSecondDate(scopeLabel) {
    const series = buildEditorSeries(['approved', 'approved', 'approved'])
    mockEditorRecords('events', [...series.events])
    mockEditorRecords('series', [series])
    await renderAsEditor(`/editor/events/${series.events[1].id}`)
    await pressControl('radio', scopeLabel)
    return series.events.map((event) => event.id)
  }

  it.each([
    ['This date', 'single'],
    ['This and later dates', 'following'],
  ])('saves "%s" with scope=%s', async (label, scope) => {
    const ids = await openSecondDate(label)
    await enterText('Title', 'Band Concert')

    await pressButton('Save')

    expect(mockApi.history.put[0].url).toBe(`/events/${ids[1]}?scope=${scope}`)
  })

  it('deletes this and later dates', async () => {
    const ids = await openSecondDate('This and later dates')

    await pressButton('Delete this and later dates')

    expect(mockApi.history.delete[0].url).toBe(`/events/${ids[1]}?scope=following`)
  })

  it('unpublishes this and later dates', async () => {
    const ids = await openSecondDate('This and later dates')

    await pressButton('Unpublish')

    expect(getDecidedIds('reopen')).toEqual([ids[1], ids[2]])
  })

  it('copies no content to later dates when it only unpublishes them', async () => {
    await openSecondDate('This and later dates')

    await pressButton('Unpublish')

    expect(mockApi.history.put[0].url).toContain('scope=single')
  })
})
