import { MAX_PHOTO_SIDE } from '../../src/services/inspectionInterfaces'

const openPhotoCache = () => caches.open('inspection-photos')

async function readPhoto(photoId) {
  const response = await (await openPhotoCache()).match(`/${photoId}`)
  return response?.blob() ?? null
}

/**
 * Picks photos with the browser's file chooser and keeps them in Cache Storage.
 *
 * @type {import('../../src/services/inspectionInterfaces').PhotoService}
 */
export const browserPhotos = {
  pickPhotos: (source) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'library',
        onchange: () => resolve(Array.from(input.files, (file) => URL.createObjectURL(file))),
        oncancel: () => resolve([])
      })
      input.click()
    }),

  async importPhoto(uri, photoId) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob())
    const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height))
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale))
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' })
    await (await openPhotoCache()).put(`/${photoId}`, new Response(jpeg))
  },

  getPhotoUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  getFormPart: readPhoto,

  async listPhotoIds() {
    const requests = await (await openPhotoCache()).keys()
    return requests.map(({ url }) => new URL(url).pathname.slice(1))
  },

  async deletePhoto(photoId) {
    await (await openPhotoCache()).delete(`/${photoId}`)
  }
}
