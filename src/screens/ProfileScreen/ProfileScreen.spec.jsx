import { fireEvent, screen } from '@testing-library/react-native'

import { buildPage, buildSiteSummary, renderApp, USER } from '../../../dev/testing'

async function renderProfile(handlers) {
  await renderApp({ handlers, route: ['Tabs', { screen: 'More' }] })
  fireEvent.press(await screen.findByRole('button', { name: /^Profile/ }))
}

function saveName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
}

test('shows the saved name on the More tab', async () => {
  await renderProfile({ 'PATCH /me': ({ body }) => ({ ...USER, ...body }) })
  saveName('김민준')
  expect(await screen.findByText('김민준')).toBeOnTheScreen()
})

test('refuses a blank name', async () => {
  await renderProfile()
  saveName('  ')
  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.')
})

test("warns a site's last manager before deleting the account", async () => {
  await renderProfile({ 'GET /sites': buildPage([buildSiteSummary({ isLastManager: true })]) })
  fireEvent.press(screen.getByRole('button', { name: /Delete account/ }))
  expect(await screen.findByText(/You are the last manager of Hanbit Tower/)).toBeOnTheScreen()
})

test('returns to Sign-in after the account is deleted', async () => {
  await renderProfile({ 'DELETE /me': undefined })
  fireEvent.press(screen.getByRole('button', { name: /Delete account/ }))
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }))
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
})
