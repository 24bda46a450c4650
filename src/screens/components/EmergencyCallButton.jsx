import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { Button, ConfirmDialog } from '../../ui'

export function EmergencyCallButton(props) {
  const { t } = useTranslation()
  const [hasDialFailed, setHasDialFailed] = useState(false)

  function handleCall() {
    setHasDialFailed(false)
    Linking.openURL('tel:119').catch(() => setHasDialFailed(true))
  }

  return (
    <>
      <Button icon="phone" label={t('alarm.call')} onPress={handleCall} {...props} />
      <ConfirmDialog
        isVisible={hasDialFailed}
        title={t('alarm.call')}
        message={t('alarm.dialFailed')}
        confirmLabel={t('common.retry')}
        onConfirm={handleCall}
        onCancel={() => setHasDialFailed(false)}
      />
    </>
  )
}
