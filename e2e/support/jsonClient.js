const METHODS = ['get', 'post', 'put', 'patch', 'delete']

/** Returns one function per HTTP method. Each resolves to the parsed body, and rejects on a non-2xx status. */
export function createJsonClient(baseUrl, headers = {}) {
  async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body)
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
    return text ? JSON.parse(text) : null
  }

  return Object.fromEntries(
    METHODS.map((method) => [method, (path, body) => sendRequest(method.toUpperCase(), path, body)])
  )
}
