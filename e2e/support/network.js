const getPreviewPattern = (page) => `${new URL(page.url()).origin}/**`

// A phone has the app installed, so the preview's own files stay available while it is offline.
async function servePreviewFile(route) {
  await route.fulfill({ response: await route.fetch() })
}

export async function goOffline(page) {
  await page.route(getPreviewPattern(page), servePreviewFile)
  await page.context().setOffline(true)
}

export async function goOnline(page) {
  await page.context().setOffline(false)
  await page.unroute(getPreviewPattern(page), servePreviewFile)
}
