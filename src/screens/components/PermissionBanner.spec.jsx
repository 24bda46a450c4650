import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildAlarm, renderApp, SITE } from '../../../dev/testing'
import { buildSitesHandler, waitForShade } from '../../../dev/testing/notifications'
import { createNotificationServices } from '../../../dev/testing/notificationServices'

const BANNER = { name: /Open settings to allow notifications/ }

function renderDashboard(permissionStatus, handlers) {
  const services = createNotificationServices({ permissionStatus })
  return renderApp({ services, handlers, route: ['SiteDashboard', { siteId: SITE.id }] })
}

test('a denied permission shows a dashboard banner that opens system settings', async () => {
  const { services } = await renderDashboard('denied')

  fireEvent.press(await screen.findByRole('button', BANNER))

  await waitFor(() => expect(services.notifier.getState().openedSettingsPage).toBe('notifications'))
})

test('a granted permission shows no banner', async () => {
  await renderDashboard('granted')

  await screen.findByText('This phone gets alerts')

  expect(screen.queryByRole('button', BANNER)).toBeNull()
})

test('granting the permission alerts for a fire that is still open', async () => {
  const app = await renderDashboard('denied', buildSitesHandler({ openAlarms: [buildAlarm()] }))
  const { notifier } = app.services
  jest.spyOn(notifier, 'requestPermission').mockImplementation(async () => {
    notifier.setState({ permissionStatus: 'granted' })
    return 'granted'
  })

  fireEvent.press(await screen.findByRole('button', BANNER))

  await waitForShade(app, ['alarm-1'])
})
