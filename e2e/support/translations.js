import fs from 'node:fs'
import path from 'node:path'
import { createInstance } from 'i18next'

import { REPOSITORY_DIRECTORY } from './paths'

/** Resolves to i18next's `t` over the app's own translation files. */
export function loadTranslations(language) {
  const directory = path.join(REPOSITORY_DIRECTORY, 'src/i18n', language)
  const entries = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(fs.readFileSync(path.join(directory, fileName)))
    ])
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    interpolation: { escapeValue: false }
  })
}
