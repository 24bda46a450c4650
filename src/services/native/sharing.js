import Share from 'react-native-share'

import { downloadFile } from './downloadFile'

/** @type {import('../interfaces').Sharing} */
export const sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
  },

  async shareDownload({ mimeType, ...download }) {
    const path = await downloadFile(download)
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false })
  }
}
