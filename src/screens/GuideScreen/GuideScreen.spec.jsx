import { fireEvent, screen } from '@testing-library/react-native'

import { buildPage, createErrorResponse, renderApp } from '../../../dev/testing'
import { GUIDE_HANDLERS } from '../../../dev/testing/guideHandlers'

async function renderGuide(options) {
  const app = await renderApp(options)
  fireEvent.press(screen.getByRole('tab', { name: 'Guide' }))
  return app
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

test.each([
  ['Fire steps', 'If it is a fire'],
  ['Non-fire steps', 'If it is a non-fire alarm']
])('opens %s in one tap', async (name, title) => {
  await renderGuide()
  await pressButton(name)
  expect(screen.getByTestId('article-view').props.source.html).toContain(`<h1>${title}</h1>`)
})

test('lists only the articles of the chosen category', async () => {
  await renderGuide()
  await pressButton('Regulations')
  expect(screen.getByText('Duties of a manager')).toBeOnTheScreen()
  expect(screen.queryByText('Receiver lamps')).toBeNull()
})

test('searches titles as the user types', async () => {
  await renderGuide()
  fireEvent.changeText(await screen.findByLabelText('Search titles'), 'LAMP')
  expect(screen.getByText('1 article')).toBeOnTheScreen()
  expect(screen.getByText('Receiver lamps')).toBeOnTheScreen()
})

test('returns to the categories from a search without matches', async () => {
  await renderGuide()
  fireEvent.changeText(await screen.findByLabelText('Search titles'), 'volcano')
  await pressButton('Browse the guide')
  expect(screen.getByText('Regulations')).toBeOnTheScreen()
})

test('shows a bookmark that was added offline', async () => {
  const { setOffline } = await renderGuide()
  await pressButton('Fire info')
  await setOffline(true)
  await pressButton('Bookmark: Receiver lamps')
  await pressButton('Back')
  expect(screen.getByRole('button', { name: 'Remove bookmark: Receiver lamps' })).toBeOnTheScreen()
})

test('hides the bookmark of a withdrawn article', async () => {
  await renderGuide({ handlers: { 'GET /bookmarks': buildPage([{ articleId: 'id-withdrawn' }]) } })
  await pressButton('Bookmarks')
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen()
})

test('says that it is offline when the guide was never downloaded', async () => {
  await renderGuide({ isOffline: true })
  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})

test('downloads the guide on Retry after a server error', async () => {
  const { api } = await renderGuide({
    handlers: { 'GET /manual': createErrorResponse(500, 'internal_error') }
  })
  await screen.findByText("Couldn't load this")
  api.setHandler('GET /manual', GUIDE_HANDLERS['GET /manual'])
  await pressButton('Retry')
  expect(await screen.findByText('Regulations')).toBeOnTheScreen()
})
