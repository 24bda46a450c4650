const getPreviewPattern = (page) => `${new URL(page.url()).origin}/**`

// A phone has the app installed, so the preview's own files stay available while it is offline.
async function servePreviewFile(route) {
  await route.fulfill({ response: await route.fetch() })
}

/** Chromium's offline emulation leaves open WebSockets connected, and airplane mode does not. */
export function closeSocketsWhenOffline(context) {
  return context.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(...parameters) {
        super(...parameters)
        window.addEventListener('offline', () => this.close(), { once: true })
      }
    }
  })
}

export async function goOffline(page) {
  await page.route(getPreviewPattern(page), servePreviewFile)
  await page.context().setOffline(true)
}

export async function goOnline(page) {
  await page.context().setOffline(false)
  await page.unroute(getPreviewPattern(page), servePreviewFile)
}
