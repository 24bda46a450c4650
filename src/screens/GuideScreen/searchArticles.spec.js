import { searchArticles } from './searchArticles'

const LAMPS = 'P형 수신기 표시등 읽는 법'
const SHUT_OFF = '소방시설 폐쇄·차단 금지'
const NON_FIRE = 'Causes of non-fire alarms'
const ARTICLES = [LAMPS, SHUT_OFF, NON_FIRE].map((title) => ({ title }))

test.each([
  ['another case', 'CAUSES', NON_FIRE],
  ['missing spaces', '수신기표시등', LAMPS],
  ['extra spaces', '  소방  시설 ', SHUT_OFF],
  ['words in another order', 'alarms causes', NON_FIRE],
  ['a missing hyphen', 'nonfire', NON_FIRE],
  ['the middle dot that statutes use', '폐쇄ㆍ차단', SHUT_OFF],
  ['decomposed Hangul', '수신기'.normalize('NFD'), LAMPS],
  ['full-width letters', 'ｐ형', LAMPS],
  ['a consonant that belongs to the next syllable', '숫', LAMPS],
  ['a trailing lone consonant', '수신ㄱ', LAMPS],
  ['half of a compound vowel', '폐소', SHUT_OFF]
])('finds a title despite %s', (_, query, title) => {
  expect(searchArticles(ARTICLES, query)).toEqual([{ title }])
})

test('finds a decomposed title', () => {
  expect(searchArticles([{ title: LAMPS.normalize('NFD') }], '표시등')).toHaveLength(1)
})

test('finds nothing when one word is absent from every title', () => {
  expect(searchArticles(ARTICLES, 'causes sprinkler')).toEqual([])
})
