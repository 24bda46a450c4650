// Hermes has no Intl.PluralRules, and i18next needs it before it initialises.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { findBestLanguageTag } from 'react-native-localize'

import * as en from './en'
import * as ko from './ko'

const FALLBACK_LANGUAGE = 'en'
const RESOURCES = { en: { translation: { ...en } }, ko: { translation: { ...ko } } }

function getDeviceLanguage() {
  return findBestLanguageTag(Object.keys(RESOURCES))?.languageTag ?? FALLBACK_LANGUAGE
}

export const i18n = createInstance()

i18n.init({
  resources: RESOURCES,
  lng: getDeviceLanguage(),
  supportedLngs: Object.keys(RESOURCES),
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false }
})

export function applyDeviceLanguage() {
  const language = getDeviceLanguage()
  if (language !== i18n.language) i18n.changeLanguage(language)
}
