import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { renderApp } from '../../../dev/testing'
import { buildArticle } from '../../../dev/testing/guideHandlers'
import { THEMES } from '../../styles'
import { buildArticleHtml } from './buildArticleHtml'

const renderArticle = (slug, options) => renderApp({ route: ['GuideArticle', { slug }], ...options })
const findWebView = () => screen.findByTestId('article-view')

async function requestNavigation(url) {
  const { onShouldStartLoadWithRequest } = (await findWebView()).props
  return act(async () => onShouldStartLoadWithRequest({ url }))
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue()
})

test('renders a stored article after an offline restart', async () => {
  const { services } = await renderArticle('lamps')
  await findWebView()
  await renderArticle('duties', { services, isOffline: true })
  expect((await findWebView()).props.source.html).toContain('<p>Body of duties</p>')
})

test('turns scripts off', async () => {
  await renderArticle('duties')
  expect(await findWebView()).toHaveProp('javaScriptEnabled', false)
})

test('lets the WebView load the article itself', async () => {
  await renderArticle('duties')
  expect(await requestNavigation((await findWebView()).props.source.baseUrl)).toBe(true)
})

test('opens a link outside the WebView', async () => {
  await renderArticle('duties')
  expect(await requestNavigation('https://example.com/')).toBe(false)
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/')
})

test('ignores a URL with another scheme', async () => {
  await renderArticle('duties')
  expect(await requestNavigation('intent://scan')).toBe(false)
  expect(Linking.openURL).not.toHaveBeenCalled()
})

test('says so when no app can open a link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'))
  await renderArticle('duties')
  await requestNavigation('mailto:help@example.com')
  expect(screen.getByRole('alert')).toHaveTextContent(/No app on this phone/)
})

test.each([
  ['downloaded', false],
  ['not downloaded yet', true]
])('offers Call 119 when the fire steps are %s', async (_, isOffline) => {
  await renderArticle('fire-response', { isOffline })
  fireEvent.press(await screen.findByRole('button', { name: 'Call 119' }))
  expect(Linking.openURL).toHaveBeenCalledWith('tel:119')
})

test('says that a missing article was withdrawn', async () => {
  await renderArticle('withdrawn')
  expect(await screen.findByText(/has withdrawn this article/)).toBeOnTheScreen()
})

describe('document', () => {
  const html = buildArticleHtml({
    article: buildArticle({ slug: 'lamps', title: '<i>Lamps</i>' }),
    disclaimer: '',
    language: 'en',
    theme: THEMES.dark,
    fontScale: 2
  })

  test('escapes the title', () => expect(html).not.toContain('<i>'))
  test('follows the system text size', () => expect(html).toContain('font-size: 32px'))
  test('follows the theme', () => expect(html).toContain(`background: ${THEMES.dark.colors.background}`))
})
