import { extractSummary, renderMarkdown } from './markdown'

describe('Korean text', () => {
  test('keeps two tilde ranges in one line', () => {
    expect(renderMarkdown('1~3층, 5~7층')).toBe('<p>1~3층, 5~7층</p>\n')
  })

  test('closes bold between a parenthesis and a particle', () => {
    expect(renderMarkdown('**화재(火災)**는')).toBe('<p><strong>화재(火災)</strong>는</p>\n')
  })

  test('opens bold between a syllable and a quotation mark', () => {
    expect(renderMarkdown('버튼**‘복구’**를')).toBe('<p>버튼<strong>‘복구’</strong>를</p>\n')
  })
})

test.each([
  ['~~old~~', '<del>old</del>'],
  ['*italic*', '<em>italic</em>'],
  ['**bold *and* italic**', '<strong>bold <em>and</em> italic</strong>'],
  ['`**code**`', '<code>**code**</code>'],
  ['2 ** 3 ** 4', '2 ** 3 ** 4']
])('renders %s as standard Markdown does', (source, expected) => {
  expect(renderMarkdown(source)).toBe(`<p>${expected}</p>\n`)
})

test.each([
  '<script>alert(1)</script>',
  'text <img src=x onerror=alert(1)>',
  '<code><iframe src="https://example.com"></code>',
  '**<style>p { display: none }</style>**',
  '| <meta http-equiv="refresh"> |\n| - |\n| <img src=x> |',
  '![<img src=x>](https://example.com/a.png)'
])('escapes the raw HTML in %j', (source) => {
  expect(renderMarkdown(source)).not.toMatch(/<(script|img|iframe|style|meta)/)
})

describe('links', () => {
  test.each(['https://example.com/', 'tel:119', 'mailto:help@example.com'])('keeps a link to %s', (url) => {
    expect(renderMarkdown(`[label](${url})`)).toBe(`<p><a href="${url}">label</a></p>\n`)
  })

  test.each(['javascript:alert(1)', 'file:///data', 'intent://scan', 'other.md'])(
    'reduces a link to %s to its label',
    (url) => {
      expect(renderMarkdown(`[label](${url})`)).toBe('<p>label</p>\n')
    }
  )

  test('keeps a quotation mark inside the href attribute', () => {
    expect(renderMarkdown('[a](<https://example.com/" onclick="x>)')).not.toContain('" onclick')
  })

  test('turns an image into a link', () => {
    expect(renderMarkdown('![Plan](https://example.com/a.png)')).toBe(
      '<p><a href="https://example.com/a.png">Plan</a></p>\n'
    )
  })
})

test.each([
  ['Call **119** & [leave](https://example.com)\nnow.\n\nSecond paragraph', 'Call 119 & leave now.'],
  ['1. First step', '']
])('extracts the summary of %j', (source, expected) => {
  expect(extractSummary(source)).toBe(expected)
})
