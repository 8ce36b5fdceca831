import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '@tests/actions'
import { buildEditorEvent } from '@tests/editorFactories'
import { mockEditorRecords, renderAsEditor } from '@tests/editorRecords'
import { mockApi } from '@tests/mockApi'

it('clears a status filter without matches on Show all', async () => {
  mockApi.onGet(/status=rejected/).reply(200, { items: [], totalCount: 0, nextPage: null })
  mockEditorRecords('events', [buildEditorEvent()])
  await renderAsEditor('/editor/events')
  await pressControl('radio', 'Rejected')

  await pressButton('Show all')

  expect(screen.getByText('Harbor Band Concert')).toBeVisible()
})
