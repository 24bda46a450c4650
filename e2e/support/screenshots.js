import path from 'node:path'

import { listControlDefects } from './controlAudit'
import { expect, test as e2eTest } from './index'
import { REPOSITORY_DIRECTORY } from './paths'
import { COLOR_SCHEMES, VIEWPORTS } from './variants'

export { expect, goOffline, goOnline, signIn } from './index'

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots')
// Sheets and layout callbacks run on JavaScript timers, and no event marks their end.
const LAYOUT_DELAY_MS = 400

async function waitForStableLayout(page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  await page.evaluate(() =>
    Promise.allSettled([document.fonts.ready, ...[...document.images].map((image) => image.decode())]).then(
      () => {}
    )
  )
}

async function captureVariants(page, pathPrefix, { isLandscape = false }) {
  const initialViewport = page.viewportSize()
  const defects = new Set()
  // The preview's notification shade stands for the operating system, and is no part of a screen.
  const style = await page.addStyleTag({ content: '#notification-shade { display: none }' })
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height })
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme })
      await waitForStableLayout(page)
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${width}.png` })
    }
    for (const defect of await page.evaluate(listControlDefects)) defects.add(defect)
  }
  await style.evaluate((element) => element.remove())
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(initialViewport)
  return [...defects]
}

export const test = e2eTest.extend({
  /** Writes the current state in each theme and size, and checks its controls. */
  capture: ({ page: defaultPage, language }, use) =>
    use(async (name, page = defaultPage, options = {}) => {
      const defects = await captureVariants(page, path.join(OUTPUT_DIRECTORY, `${name}.${language}`), options)
      expect.soft(defects, `control defects in ${name}`).toEqual([])
    })
})
