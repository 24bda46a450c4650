import { findInSources } from '../../dev/testing/findInSources'
import * as en from './en'
import * as ko from './ko'

/** Maps each key, without its plural suffix, to the sorted names of its variables. */
function listVariables(messages, prefix = '') {
  const entries = Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string') return Object.entries(listVariables(value, `${prefix}${key}.`))
    if (key.endsWith('_one')) return []
    return [[prefix + key.replace(/_other$/, ''), [...new Set(value.match(/{{\w+/g))].sort()]]
  })
  return Object.fromEntries(entries)
}

test('Korean has the same keys and variables as English', () => {
  expect(listVariables(ko)).toEqual(listVariables(en))
})

test('every key in the source has a translation', () => {
  const knownKeys = Object.keys(listVariables(en))
  const usedKeys = findInSources(
    new RegExp(`['"]((?:${Object.keys(en).join('|')})\\.[\\w.-]+)['"]`, 'g')
  ).map(([, key]) => key)
  const isKnown = (key) => knownKeys.some((knownKey) => knownKey === key || knownKey.startsWith(`${key}.`))
  expect(usedKeys.filter((key) => !isKnown(key))).toEqual([])
})
