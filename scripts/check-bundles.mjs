// Builds the production entry for Android and iOS as a release build does. Fails when a bundle
// contains a module from dev/, doesn't compile with hermesc, or exceeds the bytecode limit.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

const MAX_BYTECODE_BYTES = 7_500_000
const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..')
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', path.sep)
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles')
const HERMESC_PATH = path.join(
  path.dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
}

/** @returns {{sourcePaths: string[], bytecodeBytes: number}} */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`)
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`
  ])
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath
  ])
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return {
    sourcePaths: sources.map((source) => path.resolve(ROOT_DIRECTORY, source)),
    bytecodeBytes: statSync(bytecodePath).size
  }
}

function findViolations({ sourcePaths, bytecodeBytes }) {
  const violations = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith(DEV_DIRECTORY))
    .map((sourcePath) => `the bundle contains ${path.relative(ROOT_DIRECTORY, sourcePath)}`)
  if (!sourcePaths.includes(path.join(ROOT_DIRECTORY, 'index.js'))) {
    violations.push("the source map doesn't list index.js, so its paths can't be compared with dev/")
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`the bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`)
  }
  return violations
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform)
  const bytecodeMegabytes = (bundle.bytecodeBytes / 1e6).toFixed(2)
  console.log(`${platform}: ${bundle.sourcePaths.length} modules, ${bytecodeMegabytes} MB of bytecode`)
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`)
    process.exitCode = 1
  }
}
