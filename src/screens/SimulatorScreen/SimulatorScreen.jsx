import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { getPanelState, getScenario, listWrongSteps, NORMAL_PANEL } from '../../simulator'
import { useStyles } from '../../styles'
import { useIsScreenVisible } from '../../tools/useIsScreenVisible'
import { Badge, Button } from '../../ui'
import { DiscardGuard } from '../components/DiscardGuard'
import { ScreenLayout } from '../components/ScreenLayout'
import { ActionKeys } from './components/ActionKeys'
import { AttemptScrollView } from './components/AttemptScrollView'
import { ReceiverPanel } from './components/panel/ReceiverPanel'
import { RunProgress } from './components/RunProgress'
import { BriefingCard, StepCard } from './components/SituationCards'
import { useBuzzerHaptics } from './useBuzzerHaptics'
import { useSimulation } from './useSimulation'

// Below this height, the panel and the keys shrink so that the cue stays in view.
const COMPACT_WINDOW_HEIGHT = 800

export function SimulatorScreen({ navigation, route }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT
  const isVisible = useIsScreenVisible()
  const scenario = getScenario(route.params.scenarioId)
  const simulation = useSimulation(scenario, isVisible)

  const { isBriefing, isRunning, finishedRun, progress } = simulation
  const panelState = isBriefing ? NORMAL_PANEL : getPanelState(scenario, progress)
  const lastAttempt = progress.attempts.at(-1)
  useBuzzerHaptics(panelState.isBuzzerOn && isRunning && isVisible)

  function showResult() {
    navigation.replace('SimulatorResult', { run: finishedRun, wrongSteps: listWrongSteps(progress.attempts) })
  }

  return (
    <ScreenLayout
      navigationIcon="close"
      title={scenario.title[i18n.language]}
      actions={<Badge tone="primary" icon="school" label={t('training.badge')} style={styles.badge} />}
      bar={<RunProgress stepCount={scenario.steps.length} simulation={simulation} />}
    >
      <AttemptScrollView lastAttempt={lastAttempt} contentContainerStyle={styles.content}>
        <ReceiverPanel
          receiverType={scenario.receiverType}
          state={panelState}
          lastAttempt={lastAttempt}
          isCompact={isCompact}
        />
        {isBriefing ? (
          <BriefingCard scenario={scenario} />
        ) : (
          <StepCard scenario={scenario} progress={progress} isCompact={isCompact} />
        )}
      </AttemptScrollView>
      <View style={styles.controls}>
        {isBriefing && <Button icon="play" label={t('training.run.start')} onPress={simulation.startRun} />}
        {isRunning && (
          <ActionKeys lastAttempt={lastAttempt} isCompact={isCompact} onPress={simulation.chooseAction} />
        )}
        {finishedRun && <Button label={t('training.run.seeResult')} onPress={showResult} />}
      </View>
      <DiscardGuard
        isActive={isRunning}
        title={t('training.run.leave.title')}
        message={t('training.run.leave.message')}
        confirmLabel={t('training.run.leave.confirm')}
        cancelLabel={t('training.run.leave.cancel')}
      />
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  badge: { marginRight: spacing.md },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md }
})
