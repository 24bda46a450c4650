import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Badge, Card, Icon, Text, Touchable } from '../../../ui'
import { RECEIVER_STATE_APPEARANCE } from '../../components/appearance'
import { SiteHeading } from './SiteHeading'

export function FireSiteCard({ site }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useDateFormat(site.timeZone)

  const [alarm] = site.openAlarms
  const fireLabel =
    site.openFireCount > 1
      ? t('sites.list.fireCount', { count: site.openFireCount })
      : t('common.receiverState.fire')
  const offlineLabel = site.receiverState === 'offline' && t('common.receiverState.offline')

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[site.name, fireLabel, offlineLabel].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SiteDashboard', { siteId: site.id })}
      >
        <SiteHeading
          site={site}
          color="onFireFill"
          badge={<Badge icon="fire" tone="onFireFill" label={fireLabel} />}
        />
        {offlineLabel && (
          <Badge label={offlineLabel} {...RECEIVER_STATE_APPEARANCE.offline} style={styles.offlineBadge} />
        )}
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
        style={styles.alarm}
      >
        <Icon name="map-marker" color="onFireFill" />
        <View style={styles.alarmTexts}>
          <Text variant="bodyStrong" color="onFireFill">
            {formatLocation(t, alarm.zone)}
          </Text>
          <Text variant="secondary" color="onFireFill">
            {joinParts(formatDateTime(alarm.occurredAt), t(`common.outcome.${alarm.outcome ?? 'none'}`))}
          </Text>
        </View>
        <Icon name="chevron-right" color="onFireFill" />
      </Touchable>
    </Card>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md, backgroundColor: colors.fireFill },
  offlineBadge: { alignSelf: 'flex-start', marginTop: spacing.sm },
  alarm: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.fireFillVariant
  },
  alarmTexts: { flex: 1 }
})
