import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListGroup, ListRow } from '../../../ui'
import { AlarmRow } from '../../components/AlarmRow'
import { AlertStatusRow } from '../../components/AlertStatusRow'
import { PermissionBanner } from '../../components/PermissionBanner'
import { FireCard } from './FireCard'
import { ReceiverCard } from './ReceiverCard'
import { SiteActions } from './SiteActions'

const MAX_ALARM_ROW_COUNT = 5

export function DashboardSummary({ dashboard, isStale }) {
  const { site, membership, receiver, zones, openAlarms } = dashboard
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useDateFormat(site.timeZone)

  const fire = openAlarms.find((alarm) => alarm.type === 'fire')
  const otherAlarms = openAlarms.filter((alarm) => alarm !== fire)
  const hiddenAlarmCount = otherAlarms.length - MAX_ALARM_ROW_COUNT

  return (
    <View style={styles.summary}>
      {fire && <FireCard alarm={fire} />}
      <PermissionBanner />
      {(!fire || receiver.state === 'offline') && (
        <ReceiverCard receiver={receiver} zones={zones} timeZone={site.timeZone} isStale={isStale} />
      )}
      {otherAlarms.length > 0 && (
        <ListGroup>
          {otherAlarms.slice(0, MAX_ALARM_ROW_COUNT).map((alarm) => (
            <AlarmRow key={alarm.id} alarm={alarm} time={formatDateTime(alarm.occurredAt)} />
          ))}
          {hiddenAlarmCount > 0 && (
            <ListRow
              title={t('sites.dashboard.moreAlarms', { count: hiddenAlarmCount })}
              titleColor="primary"
              onPress={() => navigation.navigate('AlarmHistory', { siteId: site.id })}
            />
          )}
        </ListGroup>
      )}
      <SiteActions siteId={site.id} />
      {!fire && <AlertStatusRow membership={membership} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  summary: { gap: spacing.md }
})
