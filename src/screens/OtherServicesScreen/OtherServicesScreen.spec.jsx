import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { buildPage, renderApp } from '../../../dev/testing'

const renderLinks = (links) =>
  renderApp({ route: ['OtherServices'], handlers: { 'GET /provider-links': buildPage(links) } })

test("opens a provider's link outside the app", async () => {
  Linking.openURL.mockResolvedValue()
  await renderLinks([{ id: 'link-1', title: 'Book an inspection', url: 'https://example.com/book' }])
  fireEvent.press(await screen.findByRole('link', { name: /Book an inspection/ }))
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/book')
})

test('says when the provider lists nothing', async () => {
  await renderLinks([])
  expect(await screen.findByText(/hasn't listed any services/)).toBeOnTheScreen()
})
