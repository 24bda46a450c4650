import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_SCORE, SCENARIOS } from '../../../simulator'
import { useStyles } from '../../../styles'
import { Button, Card, Text } from '../../../ui'

export function ProgressCard({ bestRuns, onOpen }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  const completedCount = SCENARIOS.filter(({ id }) => bestRuns[id]).length
  const suggestedScenario =
    SCENARIOS.find(({ id }) => !bestRuns[id]) ?? SCENARIOS.find(({ id }) => bestRuns[id].score < MAX_SCORE)

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" color="onBrand">
          {t('training.list.heading')}
        </Text>
        <Text variant="secondary" color="onBrand" style={styles.detail}>
          {completedCount === 0
            ? t('training.list.introduction')
            : t('training.list.completed', { completedCount, totalCount: SCENARIOS.length })}
        </Text>
      </View>
      <View style={styles.segments}>
        {SCENARIOS.map(({ id }) => (
          <View key={id} style={[styles.segment, !bestRuns[id] && styles.emptySegment]} />
        ))}
      </View>
      {suggestedScenario && (
        <Button
          isCompact
          icon="play"
          color="brand"
          label={t(completedCount === 0 ? 'training.list.start' : 'training.list.continue')}
          onPress={() => onOpen(suggestedScenario)}
          style={styles.button}
        />
      )}
    </Card>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { gap: spacing.lg, padding: 20, backgroundColor: colors.brand },
  texts: { gap: 2 },
  detail: { opacity: 0.8 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.onBrand },
  emptySegment: { opacity: 0.2 },
  button: { backgroundColor: colors.onBrand }
})
