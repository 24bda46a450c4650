import { execFileSync, spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import net from 'node:net'
import path from 'node:path'

import { expect } from '../support'
import { createJsonClient } from '../support/jsonClient'
import { PYTHON_PATH, REPOSITORY_DIRECTORY } from '../support/paths'

const CERTIFICATE_ARGUMENTS = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' ')
const PUBLISHER_ARGUMENTS = [
  '-v error -re -f lavfi -i testsrc=s=640x360:r=10 -pix_fmt yuv420p',
  '-c:v libx264 -preset ultrafast -tune zerolatency -g 10 -f rtsp -rtsp_transport tcp'
].flatMap((line) => line.split(' '))

export function findMissingProgram() {
  return ['mediamtx', 'ffmpeg', 'openssl'].find((name) => spawnSync(name, ['--help']).error)
}

async function findFreeAddress() {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return `127.0.0.1:${port}`
}

/** A fixture: MediaMTX on the deployed configuration, and an API process that is configured to use it. */
export async function provideStreamServer({ backend, site }, use, testInfo) {
  const children = []
  function startProcess(command, commandArguments, environment) {
    const child = spawn(command, commandArguments, {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'ignore', 'inherit']
    })
    children.push(child)
    return child
  }

  const [apiAddress, hlsAddress, rtspsAddress] = await Promise.all(Array.from({ length: 3 }, findFreeAddress))
  const keyPath = testInfo.outputPath('server.key')
  const certificatePath = testInfo.outputPath('server.crt')
  execFileSync('openssl', [...CERTIFICATE_ARGUMENTS, '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'pipe'
  })

  const apiUrl = `http://${apiAddress}`
  const hlsUrl = `http://${hlsAddress}`
  startProcess(PYTHON_PATH, ['-m', 'bongsu', 'serve', '--port', new URL(apiUrl).port], {
    ...backend.environment,
    BONGSU_PUBLIC_URL: apiUrl,
    BONGSU_STREAM_URL: hlsUrl,
    BONGSU_STREAM_PUBLISH_URL: `rtsps://${rtspsAddress}`
  })
  startProcess('mediamtx', [path.join(REPOSITORY_DIRECTORY, 'server/mediamtx.yml')], {
    MTX_AUTHHTTPADDRESS: `${apiUrl}/cameras/authorize`,
    MTX_HLSADDRESS: hlsAddress,
    MTX_RTSPSADDRESS: rtspsAddress,
    MTX_RTSPSERVERKEY: keyPath,
    MTX_RTSPSERVERCERT: certificatePath
  })

  const gatewayApi = createJsonClient(apiUrl, { Authorization: `Bearer ${site.gatewayKey}` })
  async function startPublisher() {
    const { publishUrl } = await gatewayApi.get('/gateway/camera')
    return startProcess('ffmpeg', [...PUBLISHER_ARGUMENTS, publishUrl])
  }

  try {
    await expect(() => Promise.all([fetch(`${apiUrl}/health`), fetch(hlsUrl)])).toPass({ timeout: 60_000 })
    await use({ apiUrl, hlsUrl, startPublisher })
  } finally {
    for (const child of children) child.kill('SIGKILL')
  }
}
