// Serves the browser preview: bundled on demand by Metro or, with --static, as build.js wrote it.
const fs = require('node:fs')
const http = require('node:http')
const path = require('node:path')
const { parseArgs } = require('node:util')

const PROJECT_ROOT = path.join(__dirname, '../..')
const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts')
const FONT_PATHS = [
  ...fs.readdirSync(FONT_DIRECTORY).map((fileName) => path.join(FONT_DIRECTORY, fileName)),
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf')
]

function formatFontFace(fontPath) {
  const { name, base } = path.parse(fontPath)
  return `@font-face { font-family: '${name}'; src: url('/fonts/${base}') }`
}

/** Maps each URL path to its content type and body. */
function loadResources(options) {
  const resources = new Map([
    ['/', ['text/html', fs.readFileSync(path.join(__dirname, 'index.html'))]],
    ['/config.js', ['text/javascript', `window.BONGSU_API_URL = ${JSON.stringify(options['api-url'])}`]],
    ['/fonts.css', ['text/css', FONT_PATHS.map(formatFontFace).join('\n')]],
    ...FONT_PATHS.map((fontPath) => [
      `/fonts/${path.basename(fontPath)}`,
      ['font/sfnt', fs.readFileSync(fontPath)]
    ])
  ])
  if (options.static) {
    const bundle = fs.readFileSync(path.join(PROJECT_ROOT, 'build/preview/index.js'))
    resources.set('/dev/web/index.bundle', ['text/javascript', bundle])
  }
  return resources
}

async function createMetroMiddleware() {
  const { middleware } = await require('metro').createConnectMiddleware(require('./metro.config'), {
    watch: true
  })
  return middleware
}

async function startServer(options) {
  const resources = loadResources(options)
  const metroMiddleware = options.static ? null : await createMetroMiddleware()

  function handleRequest(request, response) {
    const [contentType, body] = resources.get(request.url.split('?')[0]) ?? []
    const sendNotFound = () => response.writeHead(404).end()
    if (body) response.writeHead(200, { 'Content-Type': contentType }).end(body)
    else if (metroMiddleware) metroMiddleware(request, response, sendNotFound)
    else sendNotFound()
  }

  http.createServer(handleRequest).listen(Number(options.port), options.host)
}

const { values } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8082' },
    'api-url': { type: 'string', default: 'http://127.0.0.1:8000' },
    static: { type: 'boolean', default: false }
  }
})
startServer(values)
