import openApiDocument from '../../server/openapi.json'

/** A handler's result that makes the fake API refuse the request. */
export function createErrorResponse(status, code, values = {}) {
  return new Response(JSON.stringify({ code, detail: code, ...values }), { status })
}

function findRoute(routes, method, pathname) {
  return routes.find((route) =>
    new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${pathname}`)
  )
}

/**
 * An in-memory `fetch`. A route is written as in openapi.json, such as 'GET /alarms/{alarm_id}'. Its
 * handler is a response body, or a function of `{ pathname, query, body }` that returns one.
 */
export function createFakeApi(initialHandlers) {
  const handlers = {}
  const requests = []

  function setHandler(route, handler) {
    const [method, path] = route.split(' ')
    if (!openApiDocument.paths[path]?.[method.toLowerCase()])
      throw new Error(`Route "${route}" is not in openapi.json.`)
    handlers[route] = handler
  }

  async function fetch(request, { signal }) {
    if (fakeApi.isOffline) throw new TypeError('Network request failed')

    const { pathname, searchParams } = new URL(request.url)
    const route = findRoute(Object.keys(handlers).sort(), request.method, pathname)
    if (!route) {
      fakeApi.unexpectedRequests.push(`${request.method} ${pathname}`)
      return createErrorResponse(404, 'not_found')
    }

    const isJson = request.headers.get('Content-Type') === 'application/json'
    const received = {
      route,
      pathname,
      query: Object.fromEntries(searchParams),
      body: isJson ? JSON.parse(await request.text()) : undefined
    }
    requests.push(received)

    const handler = handlers[route]
    const result = await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')))
      Promise.resolve(typeof handler === 'function' ? handler(received) : handler).then(resolve, reject)
    })
    if (result instanceof Response) return result.clone()
    return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 })
  }

  const fakeApi = {
    fetch,
    setHandler,
    getRequests: (route) => requests.filter((request) => request.route === route),
    isOffline: false,
    unexpectedRequests: []
  }
  Object.entries(initialHandlers).forEach(([route, handler]) => setHandler(route, handler))
  return fakeApi
}
