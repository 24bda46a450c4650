import { useTranslation } from 'react-i18next'

import { useFixPermission, usePhoneSettings } from '../../notifications/usePhoneSettings'
import { Notice } from '../../ui'

/** Stays for as long as the notification permission is denied, and leads to system settings. */
export function PermissionBanner() {
  const { t } = useTranslation()
  const phone = usePhoneSettings().data
  const fixPermission = useFixPermission()

  if (phone?.permissionStatus !== 'denied') return null
  return (
    <Notice
      icon="bell-off"
      title={t('notifications.permissionBanner.title')}
      message={t('notifications.permissionBanner.message')}
      onPress={fixPermission}
    />
  )
}
