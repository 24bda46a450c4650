import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const HERMES_MESSAGE = 'Hermes lacks this API, or React Native implements it incorrectly.'
const UNSUPPORTED_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'URL', 'URLSearchParams']
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'navigator']
const UNSUPPORTED_PROPERTIES = [
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'formData', property: 'get' },
  { object: 'formData', property: 'set' },
  { object: 'blob', property: 'text' },
  { property: 'toSorted' }
]
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' }
const PAPER_IMPORTS = { group: ['react-native-paper'], message: 'Screens use the components of src/ui.' }
const SPEC_FILES = ['{src,dev}/**/*.spec.{js,jsx}']

export default defineConfig([
  globalIgnores(['android', 'ios', 'build', '.dev', '**/.venv', 'test-results', 'playwright-report']),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off'
    }
  },
  {
    files: ['index.js', '{src,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: { globals: { ...globals['shared-node-browser'], require: false, __DEV__: false } },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-inline-styles': 'error'
    }
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: SPEC_FILES,
    languageOptions: { globals: { XMLHttpRequest: false, requestAnimationFrame: false } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...UNSUPPORTED_GLOBALS, ...BROWSER_GLOBALS].map((name) => ({ name, message: HERMES_MESSAGE }))
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE }))
      ],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }]
    }
  },
  {
    files: ['src/screens/**/*.{js,jsx}'],
    ignores: SPEC_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PAPER_IMPORTS] }] }
  },
  {
    files: ['*.config.{js,mjs}', '{dev,e2e,scripts,server}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  {
    files: [...SPEC_FILES, 'dev/testing/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } }
  }
])
