import { CalendarDatePicker } from '../services/CalendarDatePicker'

/** A PhotoService whose `storedIds` are its files. Only a URI that ends in `.jpg` is an image. */
function createMemoryPhotos() {
  const storedIds = new Set()
  return {
    storedIds,
    pickPhotos: jest.fn(async () => []),
    async importPhoto(uri, photoId) {
      if (!uri.endsWith('.jpg')) throw new Error(`${uri} is not an image.`)
      storedIds.add(photoId)
    },
    getPhotoUri: async (photoId) => `file:///${photoId}.jpg`,
    getFormPart: async (photoId) => (storedIds.has(photoId) ? new Blob([photoId]) : null),
    listPhotoIds: async () => [...storedIds],
    deletePhoto: async (photoId) => void storedIds.delete(photoId)
  }
}

export function createInspectionServices() {
  return { DatePicker: CalendarDatePicker, photos: createMemoryPhotos() }
}
