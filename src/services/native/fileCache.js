import BlobUtil from 'react-native-blob-util'

import { createPrivateDirectory } from './createPrivateDirectory'
import { DOWNLOAD_DIRECTORY, downloadFile } from './downloadFile'

const { fs } = BlobUtil

// The system may empty its cache directory at any time, so files needed offline are documents.
const CACHE_DIRECTORY = `${fs.dirs.DocumentDir}/file-cache`

/** @type {import('../interfaces').FileCache} */
export const fileCache = {
  async getFileUri(fileName, url) {
    const path = `${CACHE_DIRECTORY}/${fileName}`
    if (!(await fs.exists(path))) {
      await createPrivateDirectory(CACHE_DIRECTORY)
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
