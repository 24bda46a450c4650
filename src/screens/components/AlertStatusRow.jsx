import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { usePhoneSettings } from '../../notifications/usePhoneSettings'
import { useReadiness } from '../../notifications/useReadiness'
import { selectLastTest } from '../../store/notifications'
import { useDateFormat } from '../../tools/useDateFormat'
import { ListGroup, ListRow } from '../../ui'
import { VERDICT_APPEARANCE } from './verdictAppearance'

/** Says whether this phone gets the alerts of one `membership`'s site, or of all the user's `sites`. */
export function AlertStatusRow({ membership, sites }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDateTime } = useDateFormat()
  const lastTest = useSelector(selectLastTest)
  const readiness = useReadiness(usePhoneSettings().data, sites)

  function describeReadiness() {
    const [failedCheck] = readiness.failedChecks
    if (failedCheck) return t(`notifications.check.${failedCheck.id}.failed`)
    if (!lastTest) return t('notifications.status.untested')
    return t('notifications.status.tested', { time: formatDateTime(lastTest.receivedAt) })
  }

  if (!readiness) return null
  return (
    <ListGroup>
      {membership?.notifyEnabled === false ? (
        <ListRow
          icon="bell-off-outline"
          tone="fault"
          title={t('notifications.status.muted')}
          subtitle={t('notifications.status.mutedHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      ) : (
        <ListRow
          {...VERDICT_APPEARANCE[readiness.verdict]}
          title={t(`notifications.status.${readiness.verdict}`)}
          subtitle={describeReadiness()}
          onPress={() => navigation.navigate('AlertCheck', undefined, { pop: true })}
        />
      )}
    </ListGroup>
  )
}
