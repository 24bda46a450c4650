import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { formatLocation } from '../../tools/alarms'
import { usePossibleFires } from './usePossibleFires'

/** Tells a screen reader about each fire once, whichever screen is open. */
export function FireAnnouncer() {
  const { t } = useTranslation()
  const fires = usePossibleFires()
  const announcedIds = useRef(new Set())

  useEffect(() => {
    const announcements = fires
      .filter((fire) => !announcedIds.current.has(fire.notificationId))
      .map((fire) =>
        t('common.fireBanner.label-a11y', { site: fire.siteName, location: formatLocation(t, fire.zone) })
      )
    announcedIds.current = new Set(fires.map((fire) => fire.notificationId))
    if (announcements.length > 0) AccessibilityInfo.announceForAccessibility(announcements.join('. '))
  }, [fires, t])

  return null
}
