import { FEED_URL_PATTERN, openCamera, overrideFeed } from '../camera/cameraPage'
import { expect, goOffline, signIn, test } from '../support/screenshots'

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }))

test('camera stream', async ({ signedInPage: page, site, t, capture }) => {
  const camera = await openCamera(page, site, t)
  await expect(camera.liveBadge).toBeVisible()
  await capture('camera/live')

  await site.gateway.raiseFire(3)
  await expect(page.getByRole('heading', { name: t('camera.openAlarms') })).toBeVisible()
  await capture('camera/live-fire')

  await site.gateway.setStreaming(false)
  await expect(camera.stalledMessage).toBeVisible()
  await capture('camera/not-live')

  await site.gateway.clearZone(3)
  await expect(page.getByRole('heading', { name: t('camera.openAlarms') })).toBeHidden()
  await capture('camera/landscape', page, { isLandscape: true })

  await goOffline(page)
  await expect(page.getByText(t('camera.reason.offline'))).toBeVisible()
  await capture('camera/offline')
})

test('camera without a stream or a snapshot', async ({ page, backend, t, capture }) => {
  const site = await backend.createSite({
    name: 'Hanbit International Logistics and Distribution Centre East B'
  })
  await signIn(page, await backend.createUser({ site }))
  await overrideFeed(page, { streamUrl: null, snapshotUrl: null, snapshotAt: null })
  await openCamera(page, site, t)
  await expect(page.getByText(t('camera.snapshot.none'))).toBeVisible()
  await capture('camera/no-snapshot')
})

test('site without a camera', async ({ page, backend, t, capture }) => {
  const site = await backend.createSite({ hasCamera: false })
  await signIn(page, await backend.createUser({ site }))
  await openCamera(page, site, t)
  await expect(page.getByText(t('camera.noCamera.title'))).toBeVisible()
  await capture('camera/no-camera')
})

test('camera without data', async ({ signedInPage: page, site, t, capture }) => {
  const pendingRoute = new Promise((resolve) => page.route(FEED_URL_PATTERN, resolve))
  await openCamera(page, site, t)
  await expect(page.getByRole('progressbar')).toBeVisible()
  await capture('camera/loading')

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } })
  await page.route(FEED_URL_PATTERN, failRequest)
  await failRequest(await pendingRoute)
  await expect(page.getByText(t('common.loadFailed.title'))).toBeVisible()
  await capture('camera/error')

  await page.unroute(FEED_URL_PATTERN)
  await goOffline(page)
  await expect(page.getByText(t('common.offline.title'))).toBeVisible()
  await capture('camera/offline-empty')
})
