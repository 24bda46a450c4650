import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services/context'

const PREVIEW_ID = 'sound-preview'
const PREVIEW_DURATION_MS = 5000

/**
 * Plays a sound as a notification on the fire channel, so that it is as loud as a real alert.
 * `status` is 'stopped', 'playing' or 'failed'.
 */
export function useSoundPreview() {
  const { t } = useTranslation()
  const { push, notifier } = useServices()
  const [status, setStatus] = useState('stopped')
  const timerRef = useRef(null)

  const stopPreview = useCallback(() => {
    clearTimeout(timerRef.current)
    setStatus('stopped')
    return notifier.cancelNotifications([PREVIEW_ID])
  }, [notifier])

  useFocusEffect(useCallback(() => stopPreview, [stopPreview]))

  async function startPreview(soundId) {
    await stopPreview()
    if ((await push.permissionStatus()) !== 'granted') {
      setStatus('failed')
      return
    }
    const title = t('notifications.settings.previewTitle')
    const body = t(`notifications.sounds.${soundId}.name`)
    try {
      await notifier.displayMessage(
        { notificationId: PREVIEW_ID, type: 'test', title, body, data: {} },
        soundId
      )
      setStatus('playing')
      timerRef.current = setTimeout(stopPreview, PREVIEW_DURATION_MS)
    } catch {
      setStatus('failed')
    }
  }

  return { status, startPreview, stopPreview }
}
