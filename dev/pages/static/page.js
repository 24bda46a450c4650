const REFRESH_INTERVAL_MS = 1000

/** Returns a copy of a template's element, with the text of each selector in `textsBySelector` filled in. */
export function fillTemplate(templateId, textsBySelector) {
  const element = document.getElementById(templateId).content.firstElementChild.cloneNode(true)
  for (const [selector, text] of Object.entries(textsBySelector)) {
    element.querySelector(selector).textContent = text
  }
  return element
}

/** Calls `render` with the JSON at `url` whenever it changes. Returns a function that refreshes at once. */
export function watchJson(url, render) {
  let previousBody
  async function refreshJson() {
    const response = await fetch(url).catch(() => null)
    document.getElementById('connection-error').hidden = Boolean(response?.ok)
    if (!response?.ok) return
    const body = await response.text()
    if (body !== previousBody) render(JSON.parse(body))
    previousBody = body
  }
  refreshJson()
  setInterval(refreshJson, REFRESH_INTERVAL_MS)
  return refreshJson
}
