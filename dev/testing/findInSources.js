import fs from 'node:fs'
import path from 'node:path'

const SOURCE_DIRECTORY = path.join(__dirname, '../../src')

/** Returns every match of the global `pattern` in the app's source files. */
export function findInSources(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.spec)\.jsx?$/.test(fileName))
    .flatMap((fileName) => [
      ...fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(pattern)
    ])
}
