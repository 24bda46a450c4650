import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { isOpenAlarm } from '../../../tools/alarms'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Button, ListGroup, ListRow, Notice, SectionHeader } from '../../../ui'
import { AlarmRow } from '../../components/AlarmRow'
import { ScreenScrollView } from '../../components/ScreenScrollView'
import { AlarmHeader } from './AlarmHeader'
import { DangerCues } from './DangerCues'
import { EmergencyCallButton } from '../../components/EmergencyCallButton'
import { LocationCard } from './LocationCard'
import { ResponseSummary } from './ResponseSummary'

const MAX_FLOOR_ALARM_COUNT = 20

export function AlarmBody({ alarm, receiver, otherAlarms }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useDateFormat(alarm.site.timeZone)

  const floorAlarms = otherAlarms.filter(({ zone }) => zone.floor && zone.floor === alarm.zone.floor)
  const openArticle = (slug) => navigation.navigate('GuideArticle', { slug })

  return (
    <ScreenScrollView bounces={false} contentContainerStyle={styles.content}>
      <AlarmHeader alarm={alarm} />
      <View style={styles.cards}>
        <DangerCues alarm={alarm} otherAlarms={otherAlarms} />
        {isOpenAlarm(alarm) && receiver?.state === 'offline' && (
          <Notice icon="lan-disconnect" message={t('alarm.receiverOffline')} />
        )}
        <ResponseSummary alarm={alarm} />
        <LocationCard alarm={alarm} otherAlarms={otherAlarms} />
        <View style={styles.actions}>
          <Button
            variant="surface"
            icon="cctv"
            label={t('alarm.openCamera')}
            onPress={() => navigation.navigate('LiveCamera', { siteId: alarm.siteId })}
            style={styles.action}
          />
          <EmergencyCallButton variant="surface" color="fire" style={styles.action} />
        </View>
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={alarm.site.addressText}
            subtitle={t('alarm.addressHint')}
          />
          <ListRow
            icon="cellphone-check"
            title={
              alarm.recipientCount > 0
                ? t('alarm.reached', { reachedCount: alarm.reachedCount, count: alarm.recipientCount })
                : t('alarm.timeline.title')
            }
            subtitle={t('alarm.timeline.open')}
            onPress={() => navigation.navigate('AlarmTimeline', { siteId: alarm.siteId, alarmId: alarm.id })}
          />
        </ListGroup>
        {floorAlarms.length > 0 && (
          <>
            <SectionHeader title={t('alarm.floorAlarms')} detail={String(floorAlarms.length)} />
            <ListGroup>
              {floorAlarms.slice(0, MAX_FLOOR_ALARM_COUNT).map((floorAlarm) => (
                <AlarmRow
                  key={floorAlarm.id}
                  alarm={floorAlarm}
                  time={formatDateTime(floorAlarm.occurredAt)}
                />
              ))}
            </ListGroup>
          </>
        )}
        <SectionHeader title={t('alarm.steps.title')} />
        <ListGroup>
          <ListRow
            icon="run-fast"
            tone="fire"
            title={t('alarm.steps.fire')}
            onPress={() => openArticle('fire-response')}
          />
          <ListRow
            icon="format-list-numbered"
            tone="primary"
            title={t('alarm.steps.nonFire')}
            onPress={() => openArticle('non-fire-response')}
          />
        </ListGroup>
      </View>
    </ScreenScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: { padding: 0, paddingTop: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
})
