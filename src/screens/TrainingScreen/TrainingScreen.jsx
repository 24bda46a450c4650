import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBestRuns, selectUnsentRuns } from '../../store/training'
import { useDelayedFlag } from '../../tools/useDelayedFlag'
import { Text } from '../../ui'
import { OfflineBar } from '../components/OfflineBar'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { ProgressCard } from './components/ProgressCard'
import { ScenarioSection } from './components/ScenarioSection'

const DIFFICULTIES = [1, 2, 3]
// An upload that succeeds within this delay never shows the bar.
const UNSENT_BAR_DELAY_MS = 2000

export function TrainingScreen({ navigation }) {
  const { t } = useTranslation()
  const bestRuns = useSelector(selectBestRuns)
  const hasUnsentRuns = useDelayedFlag(useSelector(selectUnsentRuns).length > 0, UNSENT_BAR_DELAY_MS)

  function openScenario(scenario) {
    navigation.navigate('Simulator', { scenarioId: scenario.id })
  }

  return (
    <ScreenLayout
      isTab
      title={t('training.title')}
      bar={hasUnsentRuns && <OfflineBar message={t('training.list.unsent')} />}
    >
      <ScreenScrollView>
        <ProgressCard bestRuns={bestRuns} onOpen={openScenario} />
        {DIFFICULTIES.map((difficulty) => (
          <ScenarioSection
            key={difficulty}
            difficulty={difficulty}
            bestRuns={bestRuns}
            onOpen={openScenario}
          />
        ))}
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {t('training.list.disclaimer')}
        </Text>
      </ScreenScrollView>
    </ScreenLayout>
  )
}
