import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createErrorResponse, renderApp } from '../../../dev/testing'
import { buildPushMessage, buildSitesHandler, waitForShade } from '../../../dev/testing/notifications'
import { createNotificationServices } from '../../../dev/testing/notificationServices'

const UPDATE_ROUTE = 'PATCH /sites/{site_id}/members/{user_id}'

function renderSettings({ handlers, services } = {}) {
  return renderApp({
    handlers: { [UPDATE_ROUTE]: {}, ...handlers },
    services,
    route: ['NotificationSettings']
  })
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
}

function waitForMuteRequest(api) {
  return waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { pathname: '/sites/site-1/members/user-1', body: { notifyEnabled: false } }
    ])
  )
}

test('turns a site off on the server', async () => {
  const { api } = await renderSettings()

  await pressControl('switch', /Hanbit Tower/)

  await waitForMuteRequest(api)
})

test('warns the last alerted member before turning a site off', async () => {
  const { api } = await renderSettings({ handlers: buildSitesHandler({ isLastAlertedMember: true }) })

  await pressControl('switch', /Hanbit Tower/)
  await screen.findByText('Nobody would be alerted')

  expect(api.getRequests(UPDATE_ROUTE)).toEqual([])
})

test('lets the last alerted member turn a site off after the warning', async () => {
  const { api } = await renderSettings({ handlers: buildSitesHandler({ isLastAlertedMember: true }) })

  await pressControl('switch', /Hanbit Tower/)
  await pressControl('button', 'Turn off anyway')

  await waitForMuteRequest(api)
})

test('leaves the switch on when saving fails', async () => {
  await renderSettings({ handlers: { [UPDATE_ROUTE]: createErrorResponse(503, 'unavailable') } })

  await pressControl('switch', /Hanbit Tower/)
  await screen.findByRole('alert')

  expect(screen.getByRole('switch', { name: /Hanbit Tower/ })).toBeChecked()
})

test('disables the switches while offline', async () => {
  const { setOffline } = await renderSettings()
  await screen.findByRole('switch')

  await setOffline(true)

  await waitFor(() => expect(screen.getByRole('switch')).toBeDisabled())
})

test('a fire uses the chosen sound, also after a restart', async () => {
  const { services } = await renderSettings()
  await pressControl('radio', /Low pulse/)

  const app = await renderApp({ services })
  await app.emitEvent('notification:new', buildPushMessage())

  expect(services.notifier.getState().notifications).toMatchObject([{ soundId: 'pulse' }])
})

test('previews the chosen sound', async () => {
  const { services } = await renderSettings()
  await pressControl('radio', /Bell/)

  await pressControl('button', 'Preview at alarm volume')
  await screen.findByRole('button', { name: 'Stop preview' })

  expect(services.notifier.getState().notifications).toMatchObject([{ soundId: 'bell' }])
})

test.each(['Stop preview', 'Back'])('"%s" ends the preview', async (buttonName) => {
  const app = await renderSettings()
  await pressControl('button', 'Preview at alarm volume')
  await screen.findByRole('button', { name: 'Stop preview' })

  await pressControl('button', buttonName)

  await waitForShade(app, [])
})

test('says why a preview is silent without the permission', async () => {
  await renderSettings({ services: createNotificationServices({ permissionStatus: 'denied' }) })

  await pressControl('button', 'Preview at alarm volume')

  expect(await screen.findByText(/The sound couldn't play/)).toBeOnTheScreen()
})
