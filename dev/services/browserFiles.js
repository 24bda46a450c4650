const CACHE_NAME = 'files'

async function fetchFile(url, headers) {
  const response = await fetch(url, { headers })
  const { status } = response
  if (!response.ok) throw Object.assign(new Error(`Download failed with status ${status}.`), { status })
  return response
}

/** @type {import('../../src/services/interfaces').FileCache} */
export const browserFileCache = {
  async getFileUri(fileName, url) {
    const cache = await caches.open(CACHE_NAME)
    if (!(await cache.match(fileName))) await cache.put(fileName, await fetchFile(url))
    return URL.createObjectURL(await (await cache.match(fileName)).blob())
  },
  async clearFiles() {
    await caches.delete(CACHE_NAME)
  }
}

/**
 * Shares text to the clipboard, and a file as a browser download.
 *
 * @type {import('../../src/services/interfaces').Sharing}
 */
export const browserSharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareDownload({ url, headers, fileName }) {
    const href = URL.createObjectURL(await (await fetchFile(url, headers)).blob())
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
  }
}
