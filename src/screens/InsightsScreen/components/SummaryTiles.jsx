import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Card, IconTile, Text } from '../../../ui'
import { formatDuration } from '../../components/history/formatDuration'

function Tile({ icon, label, value }) {
  const styles = useStyles(createStyles)
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile icon={icon} tone="primary" size={36} />
      <Text variant="title" isTabular style={styles.value}>
        {value}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {label}
      </Text>
    </Card>
  )
}

export function SummaryTiles({ insights: { nonFireCount, fireCount, medianConfirmSec } }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const noData = t('history.insights.noData')

  return (
    <View style={styles.tiles}>
      <Tile
        icon="smoke-detector-variant-alert"
        label={t('history.insights.nonFireShare')}
        value={
          fireCount === 0 ? noData : t('history.insights.share', { part: nonFireCount, total: fireCount })
        }
      />
      <Tile
        icon="timer-outline"
        label={t('history.insights.median')}
        value={medianConfirmSec === null ? noData : formatDuration(t, medianConfirmSec)}
      />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
  value: { marginTop: spacing.md }
})
