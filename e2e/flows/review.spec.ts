import { createApiDriver } from '../support/apiDriver'
import { expect, test } from '../support/fixtures'
import { submitSignIn } from '../support/signIn'
import { submitEvent } from '../support/submitEvent'

test('acceptance check 2: Chilmark points to the Edgartown event that an editor approved', async ({
  app,
  api,
}) => {
  await submitEvent(api)
  await app.openUrl('/more')
  await app.pressButton('Editor sign-in')
  await submitSignIn(app, api.editor)
  await app.pressButton(/^Review/)
  await app.pressButton('Approve Porch Poetry')
  await expect(app.getText('All caught up')).toBeVisible()
  await app.pressButton('Back')
  await expect(app.getControl('heading', 'Editor')).toBeVisible()
  await app.pressButton('Back')

  await app.getControl('tab', 'Events').click()
  await app.getControl('radio', 'Chilmark').click()
  await expect(app.getText('Nothing listed in Chilmark today')).toBeVisible()
  await app.pressButton('Edgartown (1)')

  await expect(app.getText('Porch Poetry')).toBeVisible()
})

test('keeps the first decision when two editors act on one item', async ({ app, api, request }) => {
  const receipt = await submitEvent(api)
  await app.openUrl('/editor/review', { isSignedIn: true })
  await expect(app.getText('Porch Poetry')).toBeVisible()
  const otherEditorApi = await createApiDriver(request)
  const [item] = await otherEditorApi.sendRequest('GET', '/review')
  await otherEditorApi.sendRequest('POST', `/review/${item.id}/reject`)

  await app.pressButton('Approve Porch Poetry')

  await expect(
    app.getText('Not approved. Another editor already rejected “Porch Poetry”.'),
  ).toBeVisible()
  await expect(app.getText('All caught up')).toBeVisible()
  expect(await api.sendRequest('GET', `/submissions/${receipt.id}`)).toMatchObject({
    status: 'rejected',
  })
})

test('approves an item with the edit that the editor made first', async ({ app, api }) => {
  await submitEvent(api)
  await app.openUrl('/editor/review', { isSignedIn: true })
  await app.pressButton(/^Submitted event/)
  await app.pressButton('Edit Porch Poetry')
  await app.getControl('textbox', 'Title').fill('Poetry at Dusk')
  await app.pressButton('Save')

  await app.pressButton('Approve Poetry at Dusk')

  await expect(app.getText('All caught up')).toBeVisible()
  expect(await api.sendRequest('GET', '/events?from=2027-07-10&to=2027-07-10')).toMatchObject([
    { title: 'Poetry at Dusk' },
  ])
})

test('returns every kind of item to the queue when a batch approval is undone', async ({
  app,
  api,
}) => {
  await api.loadSampleData()
  const listItemIds = async () =>
    (await api.sendRequest('GET', '/review')).map(({ id }) => id).sort()
  const itemIds = await listItemIds()
  await app.openUrl('/editor/review', { isSignedIn: true })
  await app.pressButton('Select')
  await app.pressButton('Select all')
  await app.pressButton(`Approve ${itemIds.length}`)

  await app.pressButton('Undo')

  await expect(app.getText('Back in the queue')).toBeVisible()
  expect(await listItemIds()).toEqual(itemIds)
})
