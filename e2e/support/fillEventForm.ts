export const EVENT_TITLE = 'Toddler Story Time'

/** Fills the required fields of the submit form. `dateText` has the form "July 13, 2027". */
export async function fillEventForm(app, dateText) {
  await app.getControl('textbox', 'Title').fill(EVENT_TITLE)
  await app.pickDate('Date', dateText)
  await app.pickTime('Starts', '10:30 AM')
  await app.getControl('radio', 'Chilmark').click()
  await app.getControl('textbox', 'Place').fill('Chilmark Free Public Library')
}
