import { EVENT_TITLE, fillEventForm } from '../support/fillEventForm'
import { expect, test } from '../support/fixtures'

async function approveSubmission(app) {
  await app.openUrl('/editor/review', { isSignedIn: true })
  await app.pressButton(`Approve ${EVENT_TITLE}`)
  await expect(app.getControl('button', 'Undo')).toBeVisible()
}

test('acceptance check 6: an offline submission is Queued, then Sent, then listed once approved', async ({
  app,
}) => {
  await app.openUrl('/submit', { isOffline: true })
  await fillEventForm(app, 'July 10, 2027')
  await app.pressButton('Send for review')
  await app.pressButton('My submissions')
  await expect(app.getText('Queued')).toBeVisible()

  await app.setDevSwitch('Offline', false)
  await expect(app.getText('Sent')).toBeVisible()

  await approveSubmission(app)
  await app.openUrl('/submissions')
  await expect(app.getText('Approved')).toBeVisible()
  await app.openUrl('/events')
  await expect(app.getText(EVENT_TITLE)).toBeVisible()
})

test('acceptance check 7: a reversed time range and a 2028 date show inline errors and send nothing', async ({
  app,
  api,
}) => {
  await app.openUrl('/submit')
  await fillEventForm(app, 'January 4, 2028')
  await app.pickTime('Ends', '10:00 AM')

  await app.pressButton('Send for review')

  await expect(app.getText('Choose a date on or before Dec 31, 2027.')).toBeVisible()
  await expect(app.getText('The end time must be after the start time.')).toBeVisible()
  expect(await api.sendRequest('GET', '/review')).toEqual([])
})

test('a weekly series is published at the same island time across DST, without its skipped date', async ({
  app,
  api,
}) => {
  await app.openUrl('/submit')
  await fillEventForm(app, 'October 26, 2027')
  await app.pressButton('Repeats, Never')
  await app.getControl('radio', 'Weekly').click()
  await app.pickDate('Until', 'November 16, 2027')
  await app.getControl('checkbox', 'Tue, Nov 2').click()
  await app.pressButton('Send for review')
  await expect(app.getText('Sent for review')).toBeVisible()

  await approveSubmission(app)

  const events = await api.sendRequest('GET', '/events?from=2027-10-01&to=2027-11-30')
  expect(events.map(({ startsAt }) => startsAt)).toEqual([
    '2027-10-26T10:30:00-04:00',
    '2027-11-09T10:30:00-05:00',
    '2027-11-16T10:30:00-05:00',
  ])
})
