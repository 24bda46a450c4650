export const PHOTO_URL_PATTERN = /\/inspections\/[^/]+\/photos\//

/** Draws a pressure gauge in the browser, 2400 x 1800, and returns it as a file for the chooser. */
async function createPhotoFile(page, index) {
  const dataUrl = await page.evaluate((hue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 })
    const context = canvas.getContext('2d')
    const fillByPath = {
      'M0 0h2400v1800H0z': `hsl(${hue} 35% 42%)`,
      'M1200 300a600 600 0 1 0 1 0z': '#B8BEC8',
      'M1200 370a530 530 0 1 0 1 0z': '#FFFFFF',
      'M1200 900 970 500a460 460 0 0 1 460 0z': '#2E9E66',
      'M1150 940 1280 480 1240 960z': '#11151C'
    }
    for (const [path, fill] of Object.entries(fillByPath)) {
      context.fillStyle = fill
      context.fill(new Path2D(path))
    }
    return canvas.toDataURL('image/jpeg')
  }, index * 70)
  return {
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64')
  }
}

/** The user's steps on the inspection screens of `page`. */
export function createInspectionSteps({ page, site, t }) {
  const getButton = (key, values) => page.getByRole('button', { name: t(key, values) }).last()
  const pressButton = (key, values) => getButton(key, values).click()

  async function chooseFiles(files) {
    const fileChooser = page.waitForEvent('filechooser')
    await pressButton('inspections.photos.library')
    await (await fileChooser).setFiles(files)
  }

  return {
    getButton,
    pressButton,
    chooseFiles,
    async openList() {
      await page.getByRole('button', { name: site.name }).click()
      await pressButton('sites.dashboard.inspections')
    },
    async startInspection(checklistKey) {
      await pressButton('inspections.new')
      await pressButton(checklistKey)
      await getButton(checklistKey).waitFor({ state: 'hidden' })
    },
    async selectResults(results) {
      for (const [index, result] of results.entries()) {
        const name = new RegExp(`^${t(`inspections.result.${result}`)}`)
        await page.getByRole('radiogroup').nth(index).getByRole('radio', { name }).click()
      }
    },
    async choosePhotos(photoCount) {
      const files = Array.from({ length: photoCount }, (_, index) => createPhotoFile(page, index))
      await chooseFiles(await Promise.all(files))
    }
  }
}
