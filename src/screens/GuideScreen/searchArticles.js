const IGNORED_CHARACTERS = /[\s\p{P}\p{M}\p{Cf}ㆍ]/gu
const HANGUL_VOWELS_AND_FINALS = /[\u1161-\u1175\u11a8-\u11c2]/g

function mapCodePoints(firstCodePoint, spellings) {
  return spellings
    .split(' ')
    .map((keystrokes, index) => [String.fromCodePoint(firstCodePoint + index), keystrokes.normalize('NFKD')])
}

// On the way to 수신 a Korean keyboard shows 숫 and 수시. Spelled as keystrokes, each is a prefix of it.
const KEYSTROKES_BY_JAMO = new Map([
  ...mapCodePoints(0x1161, 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'),
  ...mapCodePoints(
    0x11a8,
    'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
  )
])

function buildSearchKey(text) {
  return text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(HANGUL_VOWELS_AND_FINALS, (jamo) => KEYSTROKES_BY_JAMO.get(jamo))
}

/** Filters `articles` by title, ignoring case, spacing, punctuation and Unicode form. */
export function searchArticles(articles, query) {
  const terms = query.split(/\s+/).map(buildSearchKey)
  return articles.filter((article) => {
    const titleKey = buildSearchKey(article.title)
    return terms.every((term) => titleKey.includes(term))
  })
}
