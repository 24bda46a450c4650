import { readFile } from 'node:fs/promises'

import { createInspectionSteps, PHOTO_URL_PATTERN } from './inspectionSteps'
import { test as baseTest, expect, goOffline, goOnline } from './support'

const test = baseTest.extend({
  steps: async ({ signedInPage: page, site, t }, use) => {
    const steps = createInspectionSteps({ page, site, t })
    await steps.openList()
    await use(steps)
  },
  listStoredRecords: ({ manager, site }, use) =>
    use(async () => (await manager.api.get(`/inspections?siteId=${site.id}`)).items)
})

const getField = (page, name) => page.getByRole('textbox', { name })

async function fillOneItem(page, steps) {
  await steps.startInspection('inspections.start.blank')
  await getField(page, 'Item 1').fill('Pump pressure')
  await steps.selectResults(['pass'])
}

test('acceptance check 10: a record names its performer, and only they can edit it', async ({
  page,
  steps,
  backend,
  site,
  t,
  openSecondPage,
  listStoredRecords
}) => {
  await steps.startInspection('inspections.start.blank')
  await getField(page, 'Item 1').fill('Mains lamp')
  await steps.pressButton('inspections.form.addItem')
  await getField(page, 'Item 2').fill('Battery')
  await steps.pressButton('inspections.form.addItem')
  await getField(page, 'Item 3').fill('Switches')
  await steps.selectResults(['pass', 'fail', 'na'])
  await steps.pressButton('inspections.form.save')
  await page.getByRole('button', { name: /Kim Minjun.*1 passed · 1 failed · Sent/ }).click()

  await steps.pressButton('common.edit')
  await steps.selectResults(['pass', 'pass', 'pass'])
  await steps.pressButton('inspections.form.save')
  await expect(page.getByText(/Edited \d\d:\d\d/)).toBeVisible()

  const member = await backend.createUser({ site })
  const memberPage = await openSecondPage(member)
  await createInspectionSteps({ page: memberPage, site, t }).openList()
  await memberPage.getByRole('button', { name: /Kim Minjun.*3 passed · 0 failed/ }).click()
  await expect(memberPage.getByRole('button', { name: 'Share PDF' })).toBeVisible()
  await expect(memberPage.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0)
  const [record] = await listStoredRecords()
  await expect(member.api.put(`/inspections/${record.id}`, record)).rejects.toThrow(/403/)
})

test('a record made offline with 5 photos arrives once, after a restart and cut uploads', async ({
  page,
  steps,
  listStoredRecords
}) => {
  await goOffline(page)
  await fillOneItem(page, steps)
  await steps.choosePhotos(5)
  await steps.pressButton('inspections.form.save')
  await expect(steps.getButton('inspections.sync.waiting')).toBeVisible()

  await page.reload()
  await steps.openList()
  let uploadCount = 0
  await page.route(PHOTO_URL_PATTERN, (route) => {
    uploadCount += 1
    return uploadCount > 2 ? route.abort('connectionreset') : route.continue()
  })
  await goOnline(page)
  await expect.poll(() => uploadCount).toBeGreaterThan(2)
  expect((await listStoredRecords())[0].photos).toHaveLength(2)

  await page.reload()
  await page.unroute(PHOTO_URL_PATTERN)
  await steps.openList()

  await expect(steps.getButton('inspections.sync.sent')).toBeVisible()
  expect((await listStoredRecords()).map(({ photos }) => photos.length)).toEqual([5])
})

test('a lost response creates no duplicate', async ({ page, steps, listStoredRecords }) => {
  async function dropResponse(route) {
    await route.fetch()
    await route.abort('connectionreset')
  }
  await page.route(/\/inspections$/, dropResponse, { times: 1 })

  await fillOneItem(page, steps)
  await steps.pressButton('inspections.form.save')

  await expect(steps.getButton('inspections.sync.sent')).toBeVisible()
  expect(await listStoredRecords()).toHaveLength(1)
})

test('a non-image and a sixth photo are refused, and the rest is saved', async ({
  page,
  steps,
  listStoredRecords
}) => {
  await fillOneItem(page, steps)

  await steps.chooseFiles([{ name: 'manual.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('%PDF-1.7') }])
  await expect(page.getByText(/it isn't a picture/)).toBeVisible()
  await steps.choosePhotos(6)
  await expect(page.getByText(/holds 5 photos/)).toBeVisible()
  await steps.pressButton('inspections.form.save')

  await expect(steps.getButton('inspections.sync.sent')).toBeVisible()
  expect((await listStoredRecords())[0].photos).toHaveLength(5)
})

test('a draft survives the app being killed', async ({ page, steps }) => {
  await fillOneItem(page, steps)
  await getField(page, 'Note').fill('지하 1층 펌프실')
  await page.waitForFunction(() => localStorage.getItem('secure:persist:inspections').includes('펌프실'))

  await page.reload()
  await steps.openList()
  await steps.pressButton('inspections.list.draft')

  await expect(getField(page, 'Note')).toHaveValue('지하 1층 펌프실')
  await expect(page.getByRole('radio', { name: 'Pass · Pump pressure' })).toBeChecked()
})

test('a failed save scrolls to the first item without a result', async ({ page, steps }) => {
  await steps.startInspection('inspections.templates.names.monthly')
  await steps.selectResults(['pass'])
  await getField(page, 'Note').scrollIntoViewIfNeeded()

  await steps.pressButton('inspections.form.save')

  await expect(page.getByText('Choose a result.').first()).toBeInViewport()
})

test("shares a month's report as a PDF", async ({ page, steps }) => {
  await fillOneItem(page, steps)
  await steps.pressButton('inspections.form.save')
  await expect(steps.getButton('inspections.sync.sent')).toBeVisible()

  await page.getByRole('button', { name: /Share the PDF for/ }).click()
  const download = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Share', exact: true }).click()

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/)
})
