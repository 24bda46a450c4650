import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { getIsoDate } from '../../../tools/dates'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Card, Text } from '../../../ui'

export function TopZonesCard({ insights, timeZone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatShortDate } = useDateFormat(timeZone)

  function renderZone({ zone, nonFireCount, lastOccurredAt }) {
    const share = `${Math.round((100 * nonFireCount) / insights.nonFireCount)}%`
    const lastDate = formatShortDate(getIsoDate(lastOccurredAt, timeZone))
    return (
      <View key={zone.id} accessible style={styles.zone}>
        <View style={styles.row}>
          <Text variant="bodyStrong" style={styles.label}>
            {formatLocation(t, zone)}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {t('history.insights.count', { count: nonFireCount })}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: share }]} />
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
            {joinParts(
              t('common.zoneNumber', { number: zone.number }),
              t('history.insights.lastAlarm', { date: lastDate })
            )}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular>
            {share}
          </Text>
        </View>
      </View>
    )
  }

  return <Card style={styles.card}>{insights.topZones.map(renderZone)}</Card>
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { gap: 20 },
  zone: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  fill: { minWidth: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary }
})
