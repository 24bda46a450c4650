import ImageResizer from '@bam.tech/react-native-image-resizer'
import BlobUtil from 'react-native-blob-util'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { MAX_PHOTO_SIDE } from '../inspectionInterfaces'
import { createPrivateDirectory } from './createPrivateDirectory'

const JPEG_QUALITY = 80

const { fs } = BlobUtil
// Only photo ids are persisted, because iOS moves this directory on every app update.
const PHOTO_DIRECTORY = `${fs.dirs.DocumentDir}/inspection-photos`

const getPhotoPath = (photoId) => `${PHOTO_DIRECTORY}/${photoId}.jpg`

/** @type {import('../inspectionInterfaces').PhotoService} */
export const photos = {
  async pickPhotos(source, maxCount) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary
    const { assets = [], errorCode } = await launchPicker({ mediaType: 'photo', selectionLimit: maxCount })
    if (errorCode) {
      throw Object.assign(new Error(`The ${source} picker failed with ${errorCode}.`), { code: errorCode })
    }
    return assets.map((asset) => asset.uri)
  },

  async importPhoto(uri, photoId) {
    const rotation = 0
    const keepMetadata = false
    const resized = await ImageResizer.createResizedImage(
      uri,
      MAX_PHOTO_SIDE,
      MAX_PHOTO_SIDE,
      'JPEG',
      JPEG_QUALITY,
      rotation,
      null,
      keepMetadata,
      { onlyScaleDown: true }
    )
    await createPrivateDirectory(PHOTO_DIRECTORY)
    await fs.mv(resized.path, getPhotoPath(photoId))
  },

  getPhotoUri: async (photoId) => `file://${getPhotoPath(photoId)}`,

  async getFormPart(photoId) {
    if (!(await fs.exists(getPhotoPath(photoId)))) return null
    return { uri: await photos.getPhotoUri(photoId), name: `${photoId}.jpg`, type: 'image/jpeg' }
  },

  async listPhotoIds() {
    const fileNames = (await fs.exists(PHOTO_DIRECTORY)) ? await fs.ls(PHOTO_DIRECTORY) : []
    return fileNames.map((fileName) => fileName.replace('.jpg', ''))
  },

  async deletePhoto(photoId) {
    const path = getPhotoPath(photoId)
    if (await fs.exists(path)) await fs.unlink(path)
  }
}
