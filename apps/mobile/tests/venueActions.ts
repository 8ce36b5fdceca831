// Opens the venue screens, through which tests exercise the behavior of all record types.
import { enterText, PHONE_WINDOW, pressButton, pressControl } from './actions'
import { LOADED_VERSION } from './editorFactories'
import { mockEditorRecords, renderAsEditor } from './editorRecords'
import { buildVenue } from './factories'

export function mockVenues(names = ['Grange Hall', 'Union Chapel']) {
  const venues = names.map((name) => buildVenue({ name, updatedAt: LOADED_VERSION }))
  mockEditorRecords('venues', venues, buildVenue())
  return venues
}

export async function editFirstVenue(window = PHONE_WINDOW) {
  const venues = mockVenues()
  const { services } = await renderAsEditor('/editor/venues', { window })
  if (window === PHONE_WINDOW) await pressButton(/^Grange Hall/)
  await enterText('Name', 'The Grange')
  return { venues, requestConfirmation: services.dialogs.requestConfirmation }
}

export async function fillNewVenue() {
  const venues = mockVenues([])
  await renderAsEditor('/editor/venues/new')
  await enterText('Name', 'Tabernacle')
  await pressControl('radio', 'Oak Bluffs')
  return venues
}
