import { FONTS, TYPOGRAPHY } from '../../styles'
import { escapeHtml, renderMarkdown } from '../../tools/markdown'

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src 'self' file:"

function buildFontFace(name, weight) {
  return `@font-face { font-family: App; font-weight: ${weight}; src: local('${name}'), url('fonts/${name}.otf'); font-display: swap }`
}

function buildStyleSheet({ colors, radius, dark }, fontScale) {
  return `
${buildFontFace(FONTS.regular, 400)}
${buildFontFace(FONTS.semiBold, 600)}
${buildFontFace(FONTS.bold, 700)}
html { color-scheme: ${dark ? 'dark' : 'light'}; font-size: ${TYPOGRAPHY.body.fontSize * fontScale}px; -webkit-text-size-adjust: none }
body { max-width: 640px; margin: 0 auto; padding: 8px 16px 32px; background: ${colors.background}; color: ${colors.onSurface};
  font: 1rem/1.55 App, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere }
h1 { margin: 0 4px 8px; font-size: 1.625rem; line-height: 1.25; letter-spacing: -0.02em; text-wrap: balance }
h2, h3 { margin: 28px 4px 10px; font-size: 1.1875rem; line-height: 1.3; letter-spacing: -0.015em }
h3 { font-size: 1rem }
p { margin: 12px 4px }
h1 + p { margin: 0 4px 16px; color: ${colors.onSurfaceVariant} }
li p, blockquote p { margin: 0 }
strong { font-weight: 600 }
a { color: ${colors.primary}; text-underline-offset: 0.2em }
pre { white-space: pre-wrap }
hr { margin: 24px 4px; border: 0; border-top: 1px solid ${colors.outlineVariant} }
blockquote { margin: 16px 0; padding: 14px 16px; border-radius: ${radius.control}px; background: ${colors.primaryContainer} }
blockquote strong { color: ${colors.primary} }
main > ol, main > ul, table { margin: 12px 0; padding: 4px 16px; border-radius: ${radius.card}px; background: ${colors.surface} }
main > ul { padding: 10px 16px 10px calc(16px + 1.1rem) }
ul > li { padding: 5px 0 }
ul > li::marker { color: ${colors.primary} }
main > ol { list-style: none }
main > ol > li { position: relative; padding: 14px 0 14px 2.5rem }
main > ol > li + li, td { border-top: 1px solid ${colors.outlineVariant} }
main > ol > li::before { content: counter(list-item); position: absolute; left: 0; top: 13px; width: 1.75rem; border-radius: 50%;
  background: ${colors.primary}; color: ${colors.onPrimary}; font-size: 0.9375rem; font-weight: 700; line-height: 1.75rem; text-align: center }
.response > ol > li > strong:first-child { display: block; margin-bottom: 2px; font-size: 1.125rem; font-weight: 700; line-height: 1.4 }
table { width: 100%; border-spacing: 0; font-size: 0.9375rem; line-height: 1.45 }
th, td { padding: 12px 0 12px 14px; text-align: left; vertical-align: top }
th { padding-bottom: 8px; color: ${colors.onSurfaceVariant}; font-size: 0.8125rem; font-weight: 600 }
th:first-child, td:first-child { width: 38%; padding-left: 0; font-weight: 600 }
footer { margin: 24px 4px 0; color: ${colors.onSurfaceVariant}; font-size: 0.8125rem }`
}

/** Returns a complete HTML document for `article`, in the app's theme, font and text size. */
export function buildArticleHtml({ article, disclaimer, language, theme, fontScale }) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${buildStyleSheet(theme, fontScale)}</style>
</head>
<body>
<main class="${escapeHtml(article.category)}"><h1>${escapeHtml(article.title)}</h1>
${renderMarkdown(article.bodyMarkdown)}</main>
<footer>${escapeHtml(disclaimer)}</footer>
</body>
</html>`
}
