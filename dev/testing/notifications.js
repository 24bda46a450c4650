import { act, waitFor } from '@testing-library/react-native'

import { i18n } from '../../src/i18n'
import { createAlarmMessage } from '../../src/notifications/alarmAlerts'
import { buildAlarm, buildPage, buildSiteSummary, SITE } from './fixtures'

export const ACKNOWLEDGE_ROUTE = 'POST /notifications/{notification_id}/acknowledge'
const MARKER_PREFIX = 'marker-'

const isNotMarker = (notificationId) => !notificationId.startsWith(MARKER_PREFIX)

/** The push of `buildAlarm(overrides)`. */
export function buildPushMessage(overrides) {
  return createAlarmMessage(i18n.t, SITE, buildAlarm(overrides))
}

/** Handlers whose site list has one site for each argument, which overrides `buildSiteSummary`. */
export function buildSitesHandler(...siteOverrides) {
  return { 'GET /sites': buildPage(siteOverrides.map((overrides) => buildSiteSummary(overrides))) }
}

function listAcknowledgementRequestIds(api) {
  return api.getRequests(ACKNOWLEDGE_ROUTE).map(({ pathname }) => pathname.split('/')[2])
}

export function listAcknowledgedIds({ api }) {
  return listAcknowledgementRequestIds(api).filter(isNotMarker)
}

export function waitForShade({ services }, expectedIds) {
  return waitFor(() => {
    const { notifications } = services.notifier.getState()
    expect(notifications.map(({ message }) => message.notificationId)).toEqual(expectedIds)
  })
}

/**
 * Waits until every message delivered so far has been handled, by sending a marker message after
 * them. Resolves to the ids of all notifications that have alerted.
 */
export async function drainNotifications({ api, services: { push, notifier } }) {
  const notificationId = MARKER_PREFIX + crypto.randomUUID()
  await act(async () => push.emitMessage({ notificationId, type: 'fault', title: '', body: '', data: {} }))
  await waitFor(() => expect(listAcknowledgementRequestIds(api)).toContain(notificationId))
  await notifier.cancelNotifications([notificationId])
  return notifier.getState().displayedIds.filter(isNotMarker)
}
