import { openCamera, overrideFeed } from './camera/cameraPage'
import { findMissingProgram, provideStreamServer } from './camera/streamServer'
import { expect, test as e2eTest } from './support'

const PLAYBACK_TIMEOUT = { timeout: 45_000 }

const test = e2eTest.extend({ streamServer: provideStreamServer })
const missingProgram = findMissingProgram()

test.skip(Boolean(missingProgram) && process.env.CI !== 'true', `${missingProgram} is not on PATH`)
test.describe.configure({ timeout: 180_000 })

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }))

test('shows the snapshot while the publisher is frozen, and plays again when it returns', async ({
  signedInPage: page,
  site,
  streamServer,
  t
}) => {
  await overrideFeed(page, {}, streamServer.apiUrl)
  const publisher = await streamServer.startPublisher()
  const camera = await openCamera(page, site, t)
  await expect(camera.liveBadge).toBeVisible(PLAYBACK_TIMEOUT)

  publisher.kill('SIGSTOP')
  await expect(camera.notLiveBadge).toBeVisible()
  await expect(camera.snapshot).toBeVisible()

  await streamServer.startPublisher()
  await expect(camera.liveBadge).toBeVisible(PLAYBACK_TIMEOUT)
})

test('hands playback over to a renewed URL', async ({ signedInPage: page, site, streamServer, t }) => {
  await overrideFeed(page, { expiresInSec: 75 }, streamServer.apiUrl)
  await streamServer.startPublisher()
  const camera = await openCamera(page, site, t)
  await expect(camera.liveBadge).toBeVisible(PLAYBACK_TIMEOUT)
  const firstPlayer = page.frames().at(-1)

  await expect.poll(() => firstPlayer.isDetached(), PLAYBACK_TIMEOUT).toBe(true)

  await expect(camera.liveBadge).toBeVisible()
})

test('refuses the playlist without a token', async ({ site, streamServer }) => {
  const response = await fetch(`${streamServer.hlsUrl}/${site.cameraId}/index.m3u8`)

  expect(response.status).toBe(401)
})
