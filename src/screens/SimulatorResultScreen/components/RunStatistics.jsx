import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { calculateTimePenalty, formatRunTime } from '../../../simulator'
import { Card, Text } from '../../../ui'

function Statistic({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.statistic}>
      <Text variant="title" isCentered isTabular>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {label}
      </Text>
    </View>
  )
}

export function RunStatistics({ run: { correctSteps, totalSteps, durationSec } }) {
  const { t } = useTranslation()
  const penalty = calculateTimePenalty(durationSec)

  return (
    <Card style={styles.card}>
      <Statistic
        label={t('training.result.rightFirstTime')}
        value={t('training.result.correctSteps', { correctSteps, totalSteps })}
      />
      <Statistic label={t('training.result.time')} value={formatRunTime(durationSec)} />
      <Statistic label={t('training.result.timePenalty')} value={penalty > 0 ? `−${penalty}` : '0'} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  statistic: { flex: 1 }
})
