/**
 * Picks photos and keeps them in app-private storage until they are sent.
 *
 * @typedef {object} PhotoService
 * @property {(source: 'camera' | 'library', maxCount: number) => Promise<string[]>} pickPhotos
 *   Resolves to temporary URIs, or to none when the user cancels. Rejects with an error whose `code`
 *   is 'permission', 'camera_unavailable' or 'others'.
 * @property {(uri: string, photoId: string) => Promise<void>} importPhoto Stores an upright JPEG copy
 *   of `uri`, at most MAX_PHOTO_SIDE pixels a side, without metadata. Rejects if `uri` isn't an image.
 * @property {(photoId: string) => Promise<string>} getPhotoUri
 * @property {(photoId: string) => Promise<object | null>} getFormPart Resolves to the value for
 *   `FormData.append`, or to null if the file is missing.
 * @property {() => Promise<string[]>} listPhotoIds
 * @property {(photoId: string) => Promise<void>} deletePhoto
 */

/**
 * Props of the DatePicker service, a component that is open while it is mounted. Dates are `YYYY-MM-DD`.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onChange
 * @property {() => void} onDismiss
 */

export const MAX_PHOTO_SIDE = 1600
