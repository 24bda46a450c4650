import { Marked } from 'marked'

const EXTERNAL_URL_PATTERN = /^(https?:\/\/|tel:|mailto:)/i
const STRONG_PATTERN = /^\*\*([^\s*](?:[^*]*[^\s*])?)\*\*(?!\*)/

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** Whether `url` may be handed to the browser, the dialler or the mail app. */
export function isExternalUrl(url) {
  return EXTERNAL_URL_PATTERN.test(url)
}

function renderLink(href, labelHtml) {
  return isExternalUrl(href) ? `<a href="${escapeHtml(href)}">${labelHtml}</a>` : labelHtml
}

// An override returns undefined for "no token", and false for marked's own behaviour.
const markdown = new Marked({
  tokenizer: {
    // Without HTML tokens, raw HTML is ordinary text, which marked escapes.
    html: () => undefined,
    tag: () => undefined,
    // Korean writes ranges with a single tilde, as in 1~3층.
    del: (source) => (source.startsWith('~~') ? false : undefined),
    // CommonMark doesn't close bold between punctuation and a particle, as in **화재(火災)**는.
    emStrong(source) {
      const match = STRONG_PATTERN.exec(source)
      if (!match) return false
      const [raw, text] = match
      return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) }
    }
  },
  renderer: {
    link({ href, tokens }) {
      return renderLink(href, this.parser.parseInline(tokens))
    },
    // An article must be complete offline, so an image becomes a link to it.
    image: ({ href, text }) => renderLink(href, escapeHtml(text || href))
  }
})

/** Converts untrusted Markdown to HTML that has no raw markup and loads no resource. */
export function renderMarkdown(source) {
  return markdown.parse(source)
}

function getPlainText(token) {
  return token.tokens?.map(getPlainText).join('') ?? token.text ?? ' '
}

/** Returns the opening paragraph as plain text, or '' when `source` starts with another block. */
export function extractSummary(source) {
  const [firstToken] = markdown.lexer(source.split('\n\n', 1)[0])
  return firstToken?.type === 'paragraph' ? getPlainText(firstToken).replace(/\n/g, ' ') : ''
}
