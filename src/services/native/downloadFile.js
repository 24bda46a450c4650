import BlobUtil from 'react-native-blob-util'
import uuid from 'react-native-uuid'

const DOWNLOAD_TIMEOUT_MS = 60_000
const { fs } = BlobUtil

export const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`

/** Downloads `url` to a new temporary file named `fileName`, and returns its path. */
export async function downloadFile({ url, headers, fileName }) {
  const directory = `${DOWNLOAD_DIRECTORY}/${uuid.v4()}`
  const path = `${directory}/${fileName.replace(/[\s/\\:*?"<>|#%]/g, '_')}`
  await fs.mkdir(directory)

  const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS }).fetch('GET', url, headers)
  const { status } = response.info()
  if (status !== 200) {
    await fs.unlink(directory)
    throw Object.assign(new Error(`Download of ${fileName} failed with status ${status}.`), { status })
  }
  return path
}
