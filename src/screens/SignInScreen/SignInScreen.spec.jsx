import { fireEvent, screen } from '@testing-library/react-native'

import { createErrorResponse, renderApp, USER } from '../../../dev/testing'

function renderSignIn(handlers) {
  return renderApp({
    isSignedIn: false,
    handlers: {
      'POST /auth/request': undefined,
      'POST /auth/verify': { token: 'token-2', user: USER },
      ...handlers
    }
  })
}

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email)
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }))
}

async function enterCode(text) {
  submitEmail(USER.email)
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text)
}

test('shows an inline error for an invalid e-mail', async () => {
  await renderSignIn()
  submitEmail('manager@')
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/)
})

test('trims the e-mail before requesting a code', async () => {
  const { api } = await renderSignIn()
  submitEmail(' manager@example.com ')
  await screen.findByLabelText('6-digit code')
  expect(api.getRequests('POST /auth/request')[0].body).toEqual({ email: USER.email, language: 'en' })
})

test('offers Retry when the mail could not be sent', async () => {
  const { api } = await renderSignIn({ 'POST /auth/request': createErrorResponse(503, 'mail_send_failed') })
  submitEmail(USER.email)
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  api.setHandler('POST /auth/request', undefined)
  fireEvent.press(retryButton)
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen()
})

test.each(['123456', '123 456', '１２３４５６', 'Your code is 123456. It works for 10 minutes.'])(
  'signs in as soon as "%s" is entered',
  async (text) => {
    const { api } = await renderSignIn()
    await enterCode(text)
    await screen.findByText('Hanbit Tower')
    expect(api.getRequests('POST /auth/verify').map(({ body }) => body.code)).toEqual(['123456'])
  }
)

test('says that a refused code is wrong or expired', async () => {
  await renderSignIn({ 'POST /auth/verify': createErrorResponse(400, 'invalid_code') })
  await enterCode('000000')
  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen()
})
