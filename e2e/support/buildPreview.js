import { execFileSync } from 'node:child_process'

import { REPOSITORY_DIRECTORY } from './paths'

export default function buildPreview() {
  if (process.env.E2E_SKIP_BUILD) return
  execFileSync(process.execPath, ['dev/web/build.js'], { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' })
}
