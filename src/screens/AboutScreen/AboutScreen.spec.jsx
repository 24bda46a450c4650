import { fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from '../../../dev/testing'

test('shows the text of a licence', async () => {
  await renderApp({ route: ['About'] })
  fireEvent.press(await screen.findByRole('button', { name: /Pretendard/ }))
  expect(await screen.findByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen()
})
