import { readFile } from 'node:fs/promises'

import { expect, goOffline, test } from './support'

async function openHistory(page, site) {
  await page.getByRole('button', { name: site.name }).click()
  await page.getByRole('button', { name: 'Alarm History' }).click()
}

async function recordNonFireAlarm({ site, manager }, zoneNumber) {
  await site.gateway.raiseFire(zoneNumber)
  const alarm = await manager.getOpenAlarm(site, zoneNumber)
  await manager.api.post(`/alarms/${alarm.id}/confirm`, { outcome: 'nonfire_other' })
  await site.gateway.clearZone(zoneNumber)
}

test('a new alarm replaces the empty state and opens Alarm Detail', async ({ signedInPage: page, site }) => {
  await openHistory(page, site)
  await expect(page.getByText('No alarms recorded.')).toBeVisible()

  await site.gateway.raiseFault(3)
  await page.getByRole('button', { name: 'Detector fault · B1 · Electrical room' }).click()

  await expect(page.getByRole('button', { name: 'Confirm', exact: true })).toBeVisible()
})

test('the type filter hides other alarms', async ({ signedInPage: page, site, manager }) => {
  await openHistory(page, site)
  await recordNonFireAlarm({ site, manager }, 17)
  await expect(page.getByRole('button', { name: /Kitchen.*Cleared/ })).toBeVisible()

  await page.getByRole('button', { name: 'Type: All types' }).click()
  await page.getByRole('radio', { name: 'Detector fault' }).click()

  await expect(page.getByText('No alarms match these filters.')).toBeVisible()
})

test('insights name the zone with the most non-fire alarms', async ({
  signedInPage: page,
  site,
  manager
}) => {
  await openHistory(page, site)
  for (const zoneNumber of [17, 17, 3]) await recordNonFireAlarm({ site, manager }, zoneNumber)

  await page.getByRole('button', { name: '3 non-fire alarms · 2 came from 4F · Kitchen' }).click()

  await expect(page.getByText('67%')).toBeVisible()
})

test('exports the history as a spreadsheet', async ({ signedInPage: page, site, manager }) => {
  await openHistory(page, site)
  await recordNonFireAlarm({ site, manager }, 17)

  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Export as a spreadsheet' }).click()
  const download = await downloadPromise

  expect(download.suggestedFilename()).toMatch(/alarm history \d{4}-\d\d-\d\d\.xlsx$/)
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/worksheets/sheet1.xml')
})

test('shows the stored history after an offline cold start', async ({
  signedInPage: page,
  site,
  manager
}) => {
  await openHistory(page, site)
  await recordNonFireAlarm({ site, manager }, 17)
  await page.waitForFunction(() => /"pages".*"cleared"/.test(localStorage.getItem('storage:queryCache')))
  await goOffline(page)
  await page.reload()

  await openHistory(page, site)

  await expect(page.getByRole('button', { name: /Kitchen.*Cleared/ })).toBeVisible()
})
