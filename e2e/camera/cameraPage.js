export const FEED_URL_PATTERN = /\/cameras\/[\w-]+$/

/** Opens Live Camera from Site List, and returns the locators of its states. */
export async function openCamera(page, site, t) {
  await page.getByRole('button', { name: site.name }).click()
  await page.getByRole('button', { name: t('camera.title') }).click()
  return {
    liveBadge: page.getByRole('status', { name: t('camera.status.live'), exact: true }),
    notLiveBadge: page.getByRole('status', { name: t('camera.status.notLive') }),
    stalledMessage: page.getByText(t('camera.reason.stalled')),
    snapshot: page.getByRole('img', { name: t('camera.snapshot.image-a11y') }).first()
  }
}

/** Replaces `fields` in each feed response, which comes from `apiUrl` when that is given. */
export function overrideFeed(page, fields, apiUrl) {
  return page.route(FEED_URL_PATTERN, async (route) => {
    const { origin, pathname } = new URL(route.request().url())
    const response = await route.fetch({ url: (apiUrl ?? origin) + pathname, maxRetries: 2 })
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } })
  })
}
