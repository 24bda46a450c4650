import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatRunTime, MAX_SCORE, SCENARIOS } from '../../../simulator'
import { ListGroup, ListRow, SectionHeader, Text } from '../../../ui'

const DIFFICULTY_STARS = { 1: '★☆☆', 2: '★★☆', 3: '★★★' }

function BestResult({ run }) {
  const { t } = useTranslation()
  return (
    <View style={styles.bestResult}>
      <Text variant="title" color={run.score === MAX_SCORE ? 'primary' : 'onSurface'} isTabular>
        {run.score}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isTabular>
        {t('training.list.bestTime', { time: formatRunTime(run.durationSec) })}
      </Text>
    </View>
  )
}

function ScenarioRow({ scenario, bestRun, onOpen }) {
  const { t, i18n } = useTranslation()
  const title = scenario.title[i18n.language]
  const stepCount = t('training.list.stepCount', { stepCount: scenario.steps.length })
  const result = t(bestRun ? 'training.list.best-a11y' : 'training.list.notTried-a11y', { ...bestRun })

  return (
    <ListRow
      aria-label={[title, t(`training.difficulty.${scenario.difficulty}`), stepCount, result].join(', ')}
      icon={scenario.icon}
      tone={bestRun ? 'primary' : 'neutral'}
      title={title}
      subtitle={`${DIFFICULTY_STARS[scenario.difficulty]} · ${stepCount}`}
      trailing={bestRun && <BestResult run={bestRun} />}
      onPress={() => onOpen(scenario)}
    />
  )
}

export function ScenarioSection({ difficulty, bestRuns, onOpen }) {
  const { t } = useTranslation()
  const scenarios = SCENARIOS.filter((scenario) => scenario.difficulty === difficulty)
  const completedCount = scenarios.filter(({ id }) => bestRuns[id]).length

  return (
    <>
      <SectionHeader
        title={t(`training.difficulty.${difficulty}`)}
        detail={t('training.list.completed', { completedCount, totalCount: scenarios.length })}
      />
      <ListGroup>
        {scenarios.map((scenario) => (
          <ScenarioRow
            key={scenario.id}
            scenario={scenario}
            bestRun={bestRuns[scenario.id]}
            onOpen={onOpen}
          />
        ))}
      </ListGroup>
    </>
  )
}

const styles = StyleSheet.create({
  bestResult: { alignItems: 'flex-end' }
})
