import { screen } from '@testing-library/react-native'
import { pressButton, returnFromBackground } from '@tests/actions'
import { LOADED_VERSION } from '@tests/editorFactories'
import { buildVenue } from '@tests/factories'
import { getRequestBodies, mockApi } from '@tests/mockApi'
import { editFirstVenue, fillNewVenue } from '@tests/venueActions'

const CONCURRENT_EDIT = { name: 'Old Grange', updatedAt: '2027-07-10T09:00:00.000001-04:00' }

describe('saving', () => {
  it('returns to the list without confirmation', async () => {
    const { requestConfirmation } = await editFirstVenue()

    await pressButton('Save')

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeVisible()
    expect(requestConfirmation).not.toHaveBeenCalled()
  })

  it('shows a server error beside its field', async () => {
    const body = { message: 'Check the form.', fieldErrors: { 'aliases.0': 'Too long.' } }
    mockApi.onPut().replyOnce(422, body)
    await fillNewVenue()

    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Too long.')
  })

  it('gives the reason for a refusal in a toast', async () => {
    mockApi
      .onPut()
      .replyOnce(422, { message: 'Name: Too long.', fieldErrors: { name: 'Too long.' } })
    await fillNewVenue()

    await pressButton('Save')

    expect(screen.getByText('Not saved. Name: Too long.')).toBeOnTheScreen()
  })

  it('retries a create with the same id', async () => {
    mockApi.onPut().networkErrorOnce()
    await fillNewVenue()
    await pressButton('Save')

    await pressButton('Save')

    const [firstRequest, retry] = mockApi.history.put
    expect(retry.url).toBe(firstRequest.url)
  })

  it('updates the record of a create whose response was lost', async () => {
    mockApi.onPut().timeoutOnce()
    const venues = await fillNewVenue()
    await pressButton('Save')
    const id = mockApi.history.put[0].url.replace('/venues/', '')
    venues.push(buildVenue({ id, updatedAt: LOADED_VERSION }))

    await pressButton('Save')

    expect(getRequestBodies('put', '/venues/').at(-1).updatedAt).toBe(LOADED_VERSION)
  })
})

describe('conflict', () => {
  async function saveStaleVenue() {
    const { venues } = await editFirstVenue()
    Object.assign(venues[0], CONCURRENT_EDIT)
    await returnFromBackground()
    await pressButton('Save')
  }

  it('sends the typed text and the loaded version after a background refetch', async () => {
    await saveStaleVenue()

    expect(getRequestBodies('put', '/venues/')).toMatchObject([
      { name: 'The Grange', updatedAt: LOADED_VERSION },
    ])
  })

  it('keeps the typed text after a 409', async () => {
    await saveStaleVenue()

    await pressButton('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Grange')
  })

  it('overwrites with the current version on request', async () => {
    await saveStaleVenue()

    await pressButton('Overwrite with my version')

    expect(getRequestBodies('put', '/venues/')[1]).toMatchObject({
      name: 'The Grange',
      updatedAt: CONCURRENT_EDIT.updatedAt,
    })
  })

  it('reloads the stored record on request', async () => {
    await saveStaleVenue()

    await pressButton('Discard mine and reload')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old Grange')
  })

  it('restores a record that was deleted meanwhile', async () => {
    const { venues } = await editFirstVenue()
    venues.shift()
    await pressButton('Save')

    await pressButton('Restore with my version')

    expect(getRequestBodies('put', '/venues/')[1]).not.toHaveProperty('updatedAt')
  })
})
