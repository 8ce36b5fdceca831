import { expect, test } from '../support/fixtures'

/** Presses Subscribe, then downloads the feed that the calendar app was given. */
async function subscribeToFeed({ app, request }) {
  await app.pressButton('Subscribe')
  const feedUrl = await app.getSheet('Calendar subscription').getByText(/\.ics/).innerText()
  return (await request.get(feedUrl)).text()
}

const listSummaries = (feedText) => feedText.match(/(?<=^SUMMARY:).*/gm)

test('acceptance check 1: More leads to an empty My submissions on an empty database', async ({
  app,
}) => {
  await app.openUrl('/')

  await app.getControl('tab', 'More').click()
  await app.pressButton('My submissions')

  await expect(app.getText('Nothing sent yet')).toBeVisible()
})

test('subscribes to the big weekends', async ({ app, api, request }) => {
  await api.createWeekend()
  await app.openUrl('/more')
  await app.pressButton('Subscribe in your calendar')

  const feedText = await subscribeToFeed({ app, request })

  expect(listSummaries(feedText)).toEqual(['Agricultural Fair'])
})

test('subscribes to the events of one town and category', async ({ app, api, request }) => {
  await api.createEvent({ title: 'Band Concert', town: 'edgartown', category: 'music' })
  await api.createEvent({ title: 'Shellfish Talk', town: 'edgartown', category: 'talk' })
  await api.createEvent({ title: 'Dock Dance', town: 'chilmark', category: 'music' })
  await app.openUrl('/subscribe')
  await app.getControl('radio', 'Events').click()
  await app.pressButton(/^Town/)
  await app.getControl('radio', 'Edgartown').click()
  await app.pressButton(/^Kind/)
  await app.getControl('radio', 'Music').click()

  const feedText = await subscribeToFeed({ app, request })

  expect(listSummaries(feedText)).toEqual(['Band Concert'])
})
