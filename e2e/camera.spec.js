import { openCamera } from './camera/cameraPage'
import { expect, test } from './support'

const getWidth = async (locator) => Math.round((await locator.boundingBox()).width)

test('acceptance check 9: an unreachable stream shows the last snapshot and its time', async ({
  signedInPage: page,
  site,
  manager,
  t
}) => {
  await page.route('**/hls.min.js', (route) => route.abort('connectionrefused'))
  await site.gateway.uploadSnapshot()
  const { snapshotAt } = await manager.api.get(`/cameras/${site.cameraId}`)
  const time = new Date(snapshotAt).toLocaleTimeString('en-GB', { timeZone: 'Asia/Seoul' })

  const camera = await openCamera(page, site, t)

  await expect(camera.stalledMessage).toBeVisible()
  await expect(camera.notLiveBadge).toContainText(time)
  await expect
    .poll(() => camera.snapshot.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0)
})

test('acceptance check 9: a stream that dies while playing gives way to the snapshot', async ({
  signedInPage: page,
  site,
  t
}) => {
  const camera = await openCamera(page, site, t)
  await expect(camera.liveBadge).toBeVisible()

  await site.gateway.setStreaming(false)

  await expect(camera.notLiveBadge).toContainText(/\d\d:\d\d:\d\d/)
  await expect(camera.snapshot).toBeVisible()
})

test('connects by itself when the stream server becomes reachable', async ({
  signedInPage: page,
  site,
  t
}) => {
  await page.route('**/hls.min.js', (route) => route.abort('connectionrefused'))
  const camera = await openCamera(page, site, t)
  await expect(camera.stalledMessage).toBeVisible()

  await page.unrouteAll()

  await expect(camera.liveBadge).toBeVisible()
})

test('zooms with a pinch', async ({ signedInPage: page, site, t }) => {
  await site.gateway.setStreaming(false)
  const camera = await openCamera(page, site, t)
  const { x, y, width, height } = await camera.snapshot.boundingBox()
  const session = await page.context().newCDPSession(page)
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 2 }))
    })

  await sendTouches('touchStart', [-20, 20])
  for (let offset = 30; offset <= 150; offset += 10) await sendTouches('touchMove', [-offset, offset])
  await sendTouches('touchEnd', [])

  await expect.poll(() => getWidth(camera.snapshot)).toBeGreaterThan(width * 1.5)
})

test('zooms with the button', async ({ signedInPage: page, site, t }) => {
  await site.gateway.setStreaming(false)
  const camera = await openCamera(page, site, t)
  const width = await getWidth(camera.snapshot)

  await page.getByRole('button', { name: 'Zoom in' }).click()

  await expect.poll(() => getWidth(camera.snapshot)).toBe(width * 2)
})
