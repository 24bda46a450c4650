import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'
import { LANGUAGES } from '../support/variants'

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: LANGUAGES.map((language) => ({ name: language, use: { locale: language } }))
})
