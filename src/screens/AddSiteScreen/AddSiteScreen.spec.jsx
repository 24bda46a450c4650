import { fireEvent, screen } from '@testing-library/react-native'

import { createErrorResponse, renderApp, SITE } from '../../../dev/testing'

async function submitCode(code, response = SITE) {
  const app = await renderApp({ route: ['AddSite'], handlers: { 'POST /sites/join': response } })
  fireEvent.changeText(screen.getByLabelText('Enrollment code'), code)
  fireEvent.press(screen.getByRole('button', { name: 'Join site' }))
  return app
}

test.each(['abcd-2345', ' ABCD 2345 ', 'ＡＢＣＤ－２３４５', 'abcd–2345'])(
  'accepts "%s" as ABCD2345',
  async (code) => {
    const { api } = await submitCode(code)
    await screen.findByRole('heading', { name: 'Sites' })
    expect(api.getRequests('POST /sites/join')[0].body).toEqual({ code: 'ABCD2345' })
  }
)

test('refuses a code of 7 characters', async () => {
  await submitCode('ABCD234')
  expect(await screen.findByRole('alert')).toHaveTextContent('A code has 8 to 12 letters and digits.')
})

test.each([
  [404, 'unknown_code', /Code not recognised/],
  [410, 'expired_code', /has expired/],
  [409, 'already_joined', /already joined/],
  [429, 'rate_limited', /Try again in 10 min/]
])('words the refusal %d %s', async (status, code, expectedMessage) => {
  await submitCode('ABCD2345', createErrorResponse(status, code, { retryAfterSec: 590 }))
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage)
})

test('asks before a typed code is discarded', async () => {
  await renderApp({ route: ['AddSite'] })
  fireEvent.changeText(screen.getByLabelText('Enrollment code'), 'ABCD')
  fireEvent.press(screen.getByRole('button', { name: 'Back' }))
  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen()
})
