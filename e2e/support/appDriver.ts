import { expect } from '@playwright/test'

/** Operates the preview as a user does, including its dev menu and its pickers. */
export function createAppDriver({ page, accessToken, fontScale }) {
  // Screens lower in the stack stay in the DOM, hidden.
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true })
  const getControl = (role, name) => page.getByRole(role, { name, exact: true })
  const pressButton = (name) => getControl('button', name).click()
  const getSheet = (title) => getControl('dialog', title)
  const closeSheet = (title) => getSheet(title).getByRole('button', { name: 'Close' }).click()

  /** `deviceSettings` overrides `DeviceSettings` of the preview, such as `isOffline`. */
  async function openUrl(url, { isSignedIn = false, ...deviceSettings } = {}) {
    const storageItems = {
      'preview:deviceSettings': JSON.stringify({
        version: 0,
        state: { fontScale, ...deviceSettings },
      }),
      ...(isSignedIn && { 'preview:token': accessToken }),
    }
    // An open app writes its cache from a zero-delay timer, which must fire before it is unloaded.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)))
    // localStorage is accessible only from a page of the same origin.
    await page.goto('/metadata.json')
    await page.evaluate((items) => Object.assign(localStorage, items), storageItems)
    await page.goto(url)
    await expect(page.getByRole('main')).toBeVisible()
  }

  async function setDevSwitch(name, isOn) {
    await pressButton('Dev menu')
    await getControl('switch', name).setChecked(isOn)
    await closeSheet('Dev menu')
  }

  async function openPicker(label) {
    await page
      .getByRole('button')
      .and(page.locator(`[aria-label^="${label},"]`))
      .click()
    return getSheet(label)
  }

  /** `dateText` has the form "July 13, 2027". */
  async function pickDate(label, dateText) {
    const picker = await openPicker(label)
    const day = picker.getByRole('radio', { name: dateText })
    const monthText = await picker.getByRole('heading', { name: /\d{4}$/ }).innerText()
    const isLater = Date.parse(dateText) >= Date.parse(monthText)
    while (!(await day.isVisible())) await pressButton(isLater ? 'Next month' : 'Previous month')
    await day.click()
  }

  /** `timeText` has the form "7:30 PM". */
  async function pickTime(label, timeText) {
    const [hour, minute, meridiem] = timeText.split(/[: ]/)
    await openPicker(label)
    await getControl('radio', `${hour} ${meridiem}`).click()
    await getControl('radio', `:${minute}`).click()
    await getSheet(label).getByRole('button', { name: 'Done' }).click()
  }

  return {
    openUrl,
    getText,
    getControl,
    getSheet,
    closeSheet,
    pressButton,
    setDevSwitch,
    pickDate,
    pickTime,
  }
}
