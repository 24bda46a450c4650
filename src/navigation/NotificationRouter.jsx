import { StackActions } from '@react-navigation/native'
import { useEffect } from 'react'

import { cancelMatchingNotifications, silenceAlarm } from '../notifications/cancelNotifications'
import { useRequestPermission } from '../notifications/usePhoneSettings'
import { useRuntime } from '../services/context'
import { navigationRef } from './navigationRef'

function getOpenAlarmId() {
  const route = navigationRef.getCurrentRoute()
  return route?.name === 'AlarmDetail' ? route.params.alarmId : null
}

function openNotification(notification) {
  const { data } = notification
  if (data.alarmId) {
    if (data.alarmId === getOpenAlarmId()) return
    navigationRef.dispatch(StackActions.push('AlarmDetail', { alarmId: data.alarmId, notification }))
  } else if (data.siteId) {
    navigationRef.navigate('SiteDashboard', { siteId: data.siteId })
  } else {
    navigationRef.navigate('AlertCheck')
  }
}

/**
 * Mounted once the user is signed in and navigation is ready. Asks for the notification permission,
 * opens tapped notifications, and silences an alarm when it is opened by any route.
 */
export function NotificationRouter() {
  const runtime = useRuntime()
  const { push, notifier } = runtime.services
  const requestPermission = useRequestPermission()

  useEffect(() => {
    requestPermission()
  }, [requestPermission])

  useEffect(() => {
    return navigationRef.addListener('state', () => {
      const alarmId = getOpenAlarmId()
      if (!alarmId) return
      silenceAlarm(runtime, { id: alarmId })
      // A correction's alert has an id of its own.
      cancelMatchingNotifications(notifier, ({ data }) => data.alarmId === alarmId)
    })
  }, [runtime, notifier])

  useEffect(() => push.onOpen(openNotification), [push])

  return null
}
