import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatRunTime, getNextScenario, getScenario, MAX_SCORE } from '../../simulator'
import { selectBestRuns } from '../../store/training'
import { useStyles } from '../../styles'
import { Button, Text } from '../../ui'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { RunStatistics } from './components/RunStatistics'
import { ScoreRing } from './components/ScoreRing'
import { StepReviews } from './components/StepReviews'

export function SimulatorResultScreen({ navigation, route }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  const { run, wrongSteps } = route.params
  const bestRun = useSelector(selectBestRuns)[run.scenarioId] ?? run

  const scenario = getScenario(run.scenarioId)
  const nextScenario = getNextScenario(scenario)
  const isPerfect = run.score === MAX_SCORE

  function openScenario({ id }) {
    navigation.replace('Simulator', { scenarioId: id })
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant={isPerfect ? 'tonal' : 'primary'}
        label={t('training.result.tryAgain')}
        onPress={() => openScenario(scenario)}
        style={styles.action}
      />
      <Button
        variant={isPerfect ? 'primary' : 'tonal'}
        label={t(nextScenario ? 'training.result.nextScenario' : 'training.result.allScenarios')}
        onPress={() => (nextScenario ? openScenario(nextScenario) : navigation.goBack())}
        style={styles.action}
      />
    </View>
  )

  return (
    <ScreenLayout navigationIcon="close" footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ScoreRing score={run.score} />
        <View>
          <Text role="heading" variant="title" isCentered>
            {scenario.title[i18n.language]}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant" isCentered>
            {bestRun.id === run.id
              ? t('training.result.isBest')
              : t('training.result.best', { score: bestRun.score, time: formatRunTime(bestRun.durationSec) })}
          </Text>
        </View>
        <RunStatistics run={run} />
        <StepReviews steps={scenario.steps} wrongSteps={wrongSteps} />
      </ScreenScrollView>
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingTop: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 }
})
