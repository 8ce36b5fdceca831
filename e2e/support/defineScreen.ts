import AxeBuilder from '@axe-core/playwright'

import { expect, test } from './fixtures'

const COLOR_SCHEMES = ['light', 'dark']

/** 120 characters, the longest title allowed. */
export const LONGEST_TITLE =
  'The Forty-Seventh Annual Chappaquiddick Community Center Midsummer Chowder Supper, Contra Dance and Silent Auction Night'

/**
 * Declares one screen state, which `openScreen` reaches. The screenshot projects capture it and the
 * accessibility project checks it with axe, each in both color schemes.
 */
export function defineScreen(name, openScreen) {
  test(name, async ({ app, api, page, screenshotDirectory }) => {
    await emulateSafeArea(page)
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await openScreen({ app, api, page })
    await page.evaluate(() =>
      document.getElementById('dev-menu')?.style.setProperty('opacity', '0'),
    )

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme })
      await waitForStableFrame(page)
      if (screenshotDirectory) {
        await page.screenshot({ path: `${screenshotDirectory}/${name}-${colorScheme}.png` })
      } else {
        expect(await findViolations(page), `${colorScheme} scheme`).toEqual([])
      }
    }
  })
}

async function emulateSafeArea(page) {
  const hasNotch = page.viewportSize().width === 390
  const insets = hasNotch ? { top: 47, bottom: 24 } : { top: 22, bottom: 0 }
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
}

function waitForStableFrame(page) {
  return page.evaluate(async () => {
    const waitForPaint = () =>
      new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    await waitForPaint()
    await document.fonts.ready
    const eagerImages = [...document.images].map((image) =>
      Object.assign(image, { loading: 'eager' }),
    )
    await Promise.allSettled(eagerImages.map((image) => image.decode()))
    // expo-image replaces the previous image one frame after the next one has loaded.
    await waitForPaint()
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished))
  })
}

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  )
}
