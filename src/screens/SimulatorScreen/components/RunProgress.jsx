import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { calculateTimePenalty, formatRunTime, TARGET_DURATION_SEC } from '../../../simulator'
import { useStyles } from '../../../styles'
import { useNow } from '../../../tools/useNow'
import { Text } from '../../../ui'

const TIMER_REFRESH_MS = 250

function RunTimer({ getElapsedSec }) {
  const { t } = useTranslation()
  useNow(TIMER_REFRESH_MS)
  const elapsedSec = getElapsedSec()

  return (
    <Text
      role="timer"
      aria-label={t('training.run.time-a11y', { elapsedSec, targetSec: TARGET_DURATION_SEC })}
      variant="secondaryStrong"
      color={calculateTimePenalty(elapsedSec) > 0 ? 'fault' : 'onSurfaceVariant'}
      isTabular
    >
      {formatRunTime(elapsedSec)} / {formatRunTime(TARGET_DURATION_SEC)}
    </Text>
  )
}

export function RunProgress({ stepCount, simulation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { isBriefing, isRunning, finishedRun, progress, getElapsedSec } = simulation
  const stepNumber = isBriefing ? 0 : progress.stepIndex + 1

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </View>
      <View style={[styles.row, styles.labels]}>
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          {isBriefing && t('training.run.ready')}
          {isRunning && t('training.run.step', { number: stepNumber, total: stepCount })}
          {finishedRun && t('training.run.finished')}
        </Text>
        <RunTimer getElapsedSec={getElapsedSec} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  container: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xs },
  labels: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6
  },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.outlineVariant },
  reachedSegment: { backgroundColor: colors.primary }
})
