import { expect, goOffline, goOnline } from '../support/screenshots'

/**
 * Captures the skeleton, error and offline states of a screen that has nothing cached.
 * `openScreen()` navigates to it, and `urlPattern` matches its request.
 */
export async function captureLoadStates({ page, t, capture }, { name, urlPattern, openScreen }) {
  let releaseRequests
  const release = new Promise((resolve) => (releaseRequests = resolve))
  await page.route(urlPattern, async (route) => {
    await release
    await route.fulfill({
      status: 503,
      json: { code: 'database_unavailable' },
      headers: { 'Access-Control-Allow-Origin': '*' }
    })
  })

  await openScreen()
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible()
  await capture(`${name}/loading`)

  releaseRequests()
  await expect(page.getByRole('heading', { name: t('common.loadFailed.title') })).toBeVisible()
  await capture(`${name}/error`)

  await goOffline(page)
  await page.unroute(urlPattern)
  await page.getByRole('button', { name: t('common.retry') }).click()
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible()
  await capture(`${name}/offline-empty`)
  await goOnline(page)
}

/** Captures the open screen's cached data under the offline bar. */
export async function captureOffline({ page, t, capture }, name) {
  await goOffline(page)
  const [barPrefix] = t('common.stale.offline', { time: '|' }).split('|')
  await expect(page.getByRole('alert').filter({ hasText: barPrefix })).toBeVisible()
  await capture(`${name}/offline`)
  await goOnline(page)
}
