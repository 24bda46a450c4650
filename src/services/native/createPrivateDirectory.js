import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

/** Creates `path` if it is missing, excluded from backup. On Android, the manifest turns backup off. */
export async function createPrivateDirectory(path) {
  if (await BlobUtil.fs.exists(path)) return
  await BlobUtil.fs.mkdir(path)
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path)
}
