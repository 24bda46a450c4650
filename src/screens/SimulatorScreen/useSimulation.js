import { useState } from 'react'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'
import uuid from 'react-native-uuid'
import { useDispatch } from 'react-redux'

import { applyAction, INITIAL_PROGRESS, isFinished, scoreRun } from '../../simulator'
import { runFinished } from '../../store/training'
import { useStopwatch } from './useStopwatch'

const VERDICT_HAPTICS = {
  correct: 'notificationSuccess',
  safe: 'impactLight',
  wrong: 'notificationWarning',
  dangerous: 'notificationError'
}

/** One run of `scenario`. Its time counts only while `isVisible`, and it is stored on its last action. */
export function useSimulation(scenario, isVisible) {
  const dispatch = useDispatch()
  const [startedAt, setStartedAt] = useState(null)
  const [progress, setProgress] = useState(INITIAL_PROGRESS)
  const [finishedRun, setFinishedRun] = useState(null)

  const isRunning = Boolean(startedAt) && !finishedRun
  const getElapsedSec = useStopwatch(isRunning && isVisible)

  function startRun() {
    setStartedAt(new Date().toISOString())
  }

  function chooseAction(action) {
    const nextProgress = applyAction(scenario, progress, action)
    setProgress(nextProgress)
    triggerHaptic(VERDICT_HAPTICS[nextProgress.attempts.at(-1).verdict])
    if (!isFinished(scenario, nextProgress)) return

    const run = { id: uuid.v4(), startedAt, ...scoreRun(scenario, nextProgress.attempts, getElapsedSec()) }
    setFinishedRun(run)
    dispatch(runFinished(run))
  }

  return { isBriefing: !startedAt, isRunning, finishedRun, progress, getElapsedSec, startRun, chooseAction }
}
