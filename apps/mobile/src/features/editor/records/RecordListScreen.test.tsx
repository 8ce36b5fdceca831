import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  enterText,
  flushPendingWork,
  PHONE_WINDOW,
  pressButton,
  resizeWindow,
  TABLET_WINDOW,
} from '@tests/actions'
import { renderAsEditor } from '@tests/editorRecords'
import { mockApi } from '@tests/mockApi'
import { editFirstVenue, mockVenues } from '@tests/venueActions'

describe('list', () => {
  it('shows only the matches of a search', async () => {
    mockVenues()
    await renderAsEditor('/editor/venues')

    await enterText('Search venues', 'Chapel')
    await advanceTime(250)

    expect(screen.getByText('Union Chapel')).toBeVisible()
    expect(screen.queryByText('Grange Hall')).toBeNull()
  })

  it('does not report an empty list while a search without matches is cleared', async () => {
    mockVenues()
    await renderAsEditor('/editor/venues')
    await enterText('Search venues', 'Lighthouse')
    await advanceTime(250)

    await pressButton('Show all')

    expect(screen.queryByText('No venues yet')).toBeNull()
  })

  it('has no search field without records', async () => {
    mockVenues([])

    await renderAsEditor('/editor/venues')

    expect(screen.getByText('No venues yet')).toBeVisible()
    expect(screen.queryByLabelText('Search venues')).toBeNull()
  })

  it('loads the next page at the end of the list', async () => {
    mockVenues(['One', 'Two', 'Three', 'Four'])

    await renderAsEditor('/editor/venues')
    await flushPendingWork()

    expect(screen.getByText('Four')).toBeVisible()
  })
})

describe('unsaved changes', () => {
  it('keeps the form open when discarding on Close is declined', async () => {
    const { requestConfirmation } = await editFirstVenue()
    requestConfirmation.mockResolvedValue(false)

    await pressButton('Close')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Grange')
  })

  it('closes the form when discarding is confirmed', async () => {
    await editFirstVenue()

    await pressButton('Close')

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeVisible()
  })

  it.each([
    [false, 'The Grange'],
    [true, 'Union Chapel'],
  ])('selects another row in split view only if confirmed (%s)', async (isConfirmed, expected) => {
    const { requestConfirmation } = await editFirstVenue(TABLET_WINDOW)
    requestConfirmation.mockResolvedValue(isConfirmed)

    await pressButton(/^Union Chapel/)

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(expected)
  })

  it('keeps the edited pane when a search changes the first row', async () => {
    await editFirstVenue(TABLET_WINDOW)

    await enterText('Search venues', 'Chapel')
    await advanceTime(250)

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Grange')
  })

  it('keeps the edited pane when rotation ends split view', async () => {
    await editFirstVenue(TABLET_WINDOW)

    resizeWindow(PHONE_WINDOW)

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Grange')
  })

  it('returns to the list from a pane that rotation made full screen', async () => {
    await editFirstVenue(TABLET_WINDOW)
    resizeWindow(PHONE_WINDOW)

    await pressButton('Close')

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeVisible()
  })
})

describe('deleting', () => {
  it('removes the record from the list', async () => {
    await editFirstVenue()

    await pressButton('Delete venue')

    expect(screen.getByText('1 venue')).toBeVisible()
  })

  it('sends nothing when the confirmation is declined', async () => {
    const { requestConfirmation } = await editFirstVenue()
    requestConfirmation.mockResolvedValue(false)

    await pressButton('Delete venue')

    expect(mockApi.history.delete).toHaveLength(0)
  })

  it('selects the next record in split view', async () => {
    await editFirstVenue(TABLET_WINDOW)

    await pressButton('Delete venue')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Union Chapel')
  })
})
