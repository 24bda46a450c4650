import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { Card, Icon, Text } from '../../../ui'
import { formatDuration } from '../../components/history/formatDuration'
import { WeeklyChart } from '../../components/history/WeeklyChart'
import { SkeletonBlock } from '../../components/Skeleton'

export const INSIGHTS_CARD_HEIGHT = 212
const CHART_HEIGHT = 56

export function InsightsCard({ query, today, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  // The list is useful without the card, and pulling to refresh retries both.
  if (!query.data) return query.isError ? null : <SkeletonBlock height={INSIGHTS_CARD_HEIGHT} />

  const { nonFireCount, topZones, medianConfirmSec } = query.data
  const title = t('history.insights.nonFireCount', { count: nonFireCount })
  const topZoneText =
    topZones[0] &&
    t('history.insights.topZone', {
      count: topZones[0].nonFireCount,
      location: formatLocation(t, topZones[0].zone)
    })
  const medianLabel = t('history.insights.median')
  const medianText = medianConfirmSec === null ? null : formatDuration(t, medianConfirmSec)

  return (
    <Card
      aria-label={joinParts(
        t('history.insights.title'),
        title,
        topZoneText,
        medianText && `${medianLabel} ${medianText}`
      )}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="title">{title}</Text>
          {topZoneText && (
            <Text variant="secondary" color="onSurfaceVariant">
              {topZoneText}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </View>
      <WeeklyChart insights={query.data} today={today} height={CHART_HEIGHT} />
      {medianText && (
        <View style={[styles.row, styles.median]}>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.texts}>
            {medianLabel}
          </Text>
          <Text variant="secondaryStrong" isTabular>
            {medianText}
          </Text>
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  median: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outlineVariant }
})
