import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  setOnline,
  TABLET_WINDOW,
} from '@tests/actions'
import { buildVenue } from '@tests/factories'
import { buildImportSource } from '@tests/importFactories'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { renderReview } from '@tests/renderReview'
import { buildEventItem } from '@tests/reviewFactories'

const LIST_URL = '/editor/import-sources'
const FINISHED_REFRESH = {
  isRefreshing: false,
  lastRefreshedAt: '2027-07-10T06:00:00-04:00',
  lastResult: { counts: { new: 1, changed: 0, unchanged: 12, skipped: 0 }, errorMessage: null },
}

/** Serves one source, which a test can modify. Every write returns it. */
async function renderSources(overrides, options) {
  const source = buildImportSource(overrides)
  mockApi.onGet(LIST_URL).reply(() => [200, [source]])
  mockApi.onGet(`${LIST_URL}/${source.id}`).reply(() => [200, source])
  mockApi.onPut(/^\/import-sources/).reply(() => [200, source])
  mockApi.onDelete(/^\/import-sources/).reply(204)
  mockApi.onPost(/refresh$/).reply(() => [200, Object.assign(source, { isRefreshing: true })])
  return { source, ...(await renderReview([], { url: LIST_URL, ...options })) }
}

async function finishRefresh(source) {
  Object.assign(source, FINISHED_REFRESH)
  await advanceTime(2_000)
}

describe('the list', () => {
  it('shows the counts of the last refresh', async () => {
    await renderSources(FINISHED_REFRESH)

    expect(
      screen.getByRole('button', { name: 'Library, Checked today, 6:00 AM, 1 new, 12 unchanged' }),
    ).toBeOnTheScreen()
  })

  it('shows why the last refresh failed', async () => {
    const lastResult = { counts: null, errorMessage: 'The site took too long.' }

    await renderSources({ ...FINISHED_REFRESH, lastResult })

    expect(screen.getByText('The site took too long.')).toBeOnTheScreen()
  })

  it('shows the first form beside it on a tablet', async () => {
    await renderSources({}, { window: TABLET_WINDOW })

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Library')
  })
})

describe('Refresh now', () => {
  it('is busy while the job runs', async () => {
    await renderSources()

    await pressButton('Refresh Library now')

    expect(screen.getByRole('button', { name: 'Refresh Library now' })).toBeBusy()
  })

  it('announces the polled result', async () => {
    const { source, services } = await renderSources()
    await pressButton('Refresh Library now')

    await finishRefresh(source)

    expect(services.accessibility.announceMessage).toHaveBeenLastCalledWith(
      'Library: 1 new, 12 unchanged',
    )
  })

  it('stops polling after the job', async () => {
    const { source } = await renderSources({ isRefreshing: true })
    await finishRefresh(source)
    mockApi.resetHistory()

    await advanceTime(10_000)

    expect(mockApi.history.get).toEqual([])
  })

  it('offers the review items that the job created', async () => {
    const { source, queue } = await renderSources({ isRefreshing: true })
    queue.items = [{ ...buildEventItem(), sourceName: 'Library' }]

    await finishRefresh(source)

    expect(screen.getByRole('button', { name: 'Review 1 from Library' })).toBeOnTheScreen()
  })

  it('reports a failed request', async () => {
    await renderSources()
    await setOnline(false)

    await pressButton('Refresh Library now')

    expect(screen.getByText(/^We couldn’t reach Tidings/)).toBeOnTheScreen()
  })
})

describe('the form', () => {
  it('starts the first refresh of a new source', async () => {
    const { source } = await renderSources()
    await pressButton('Add source')
    await enterText('Name', 'Museum')
    await enterText('Calendar address', 'webcal://museum.example.com/events.ics')
    await pressControl('radio', 'Edgartown')

    await pressButton('Save')

    expect(source.isRefreshing).toBe(true)
  })

  it('takes the town and a missing name from the default venue', async () => {
    const venue = buildVenue()
    mockApi
      .onGet(/^\/editor\/venues\?/)
      .reply(200, { items: [venue], totalCount: 1, nextPage: null })
    await renderSources()
    await pressButton('Add source')
    await enterText('Calendar address', 'grange.example.com/events.ics')
    await pressButton(/^Default venue/)
    await pressButton(/^Grange Hall/)

    await pressButton('Save')

    expect(getRequestBodies('put', '/import-sources')).toMatchObject([
      { name: 'Grange Hall', town: 'westTisbury', venueId: venue.id },
    ])
  })

  it('deletes the source', async () => {
    const { source } = await renderSources()
    await pressButton(/^Library/)

    await pressButton('Delete source')

    expect(mockApi.history.delete).toMatchObject([{ url: `/import-sources/${source.id}` }])
  })
})
