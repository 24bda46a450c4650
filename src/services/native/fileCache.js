import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { DOWNLOAD_DIRECTORY, downloadFile } from './downloadFile'

const { fs } = BlobUtil

// The system may empty its cache directory at any time, so files needed offline are documents.
const CACHE_DIRECTORY = `${fs.dirs.DocumentDir}/file-cache`

async function createCacheDirectory() {
  if (await fs.exists(CACHE_DIRECTORY)) return
  await fs.mkdir(CACHE_DIRECTORY)
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(CACHE_DIRECTORY)
}

/** @type {import('../interfaces').FileCache} */
export const fileCache = {
  async getFileUri(fileName, url) {
    const path = `${CACHE_DIRECTORY}/${fileName}`
    if (!(await fs.exists(path))) {
      await createCacheDirectory()
      // Moving the finished download keeps a partial file out of the cache.
      await fs.mv(await downloadFile({ url, fileName }), path)
    }
    return `file://${path}`
  },

  async clearFiles() {
    for (const directory of [DOWNLOAD_DIRECTORY, CACHE_DIRECTORY]) {
      if (await fs.exists(directory)) await fs.unlink(directory)
    }
  }
}
