import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import readline from 'node:readline'

import { PYTHON_PATH, REPOSITORY_DIRECTORY } from './paths'

const LOG_PATH = path.join(REPOSITORY_DIRECTORY, 'test-results/backend.log')

/**
 * Starts dev/e2e_backend, and resolves to the URLs that it prints and a function that stops it.
 *
 * @param {'real' | 'fake'} serverKind
 */
export async function startStack(serverKind) {
  fs.mkdirSync(path.dirname(LOG_PATH), { recursive: true })
  const child = spawn(PYTHON_PATH, ['-m', 'dev.e2e_backend', serverKind], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PYTHONPATH: 'server' },
    stdio: ['pipe', 'pipe', fs.openSync(LOG_PATH, 'a')]
  })
  const exit = once(child, 'exit')

  async function stopStack() {
    child.stdin.end()
    await exit
  }

  for await (const line of readline.createInterface(child.stdout)) {
    return { details: JSON.parse(line), stopStack }
  }
  throw new Error(`The backend exited during start-up:\n${fs.readFileSync(LOG_PATH, 'utf8')}`)
}
