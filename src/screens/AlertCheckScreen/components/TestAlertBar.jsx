import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useSendTestNotification } from '../../../api/notifications'
import { useIsOnline } from '../../../api/useConnection'
import { selectLastTest } from '../../../store/notifications'
import { useHasExpired } from '../../../tools/useHasExpired'
import { Button, Notice, Text } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'

const DELIVERY_TIMEOUT_MS = 20_000

/** The server's answer only means "sent". The test passes when this phone has displayed that notification. */
export function TestAlertBar() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const lastTest = useSelector(selectLastTest)
  const { mutate: sendTest, data: sentTest, submittedAt, isPending, error } = useSendTestNotification()
  const hasTimedOut = useHasExpired(sentTest ? submittedAt + DELIVERY_TIMEOUT_MS : null)

  const isReceived = Boolean(sentTest) && sentTest.notificationId === lastTest?.notificationId
  const isWaiting = isPending || (Boolean(sentTest) && !isReceived && !hasTimedOut)

  function renderHint(key) {
    return (
      <Text variant="secondary" color="onSurfaceVariant" isCentered aria-live="polite">
        {t(`notifications.test.${key}`)}
      </Text>
    )
  }

  function renderStatus() {
    if (!isOnline) return renderHint('offline')
    if (error) return <ErrorNotice error={error} />
    if (isReceived)
      return <Notice tone="normal" icon="check-circle" message={t('notifications.test.received')} />
    if (hasTimedOut)
      return <Notice tone="fire" icon="alert-circle" message={t('notifications.test.timedOut')} />
    return renderHint(isWaiting ? 'waiting' : 'idle')
  }

  return (
    <>
      {renderStatus()}
      <Button
        icon="bell-ring-outline"
        label={t('notifications.test.send')}
        isBusy={isWaiting}
        disabled={!isOnline}
        onPress={() => sendTest()}
      />
    </>
  )
}
