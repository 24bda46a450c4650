import { createSlice } from '@reduxjs/toolkit'

import { isBetterRun } from '../../simulator'
import { sessionEnded } from '../session'

/** @typedef {import('../../api/schema').components['schemas']['RunFields']} Run */

/** @type {{bestRuns: Record<string, Run>, unsentRuns: Run[]}} `bestRuns` is keyed by scenario id. */
const initialState = { bestRuns: {}, unsentRuns: [] }

function keepIfBest({ bestRuns }, run) {
  if (isBetterRun(run, bestRuns[run.scenarioId])) bestRuns[run.scenarioId] = run
}

const trainingSlice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    runFinished(state, { payload: run }) {
      state.unsentRuns.push(run)
      keepIfBest(state, run)
    },
    runsUploaded(state, { payload: runIds }) {
      state.unsentRuns = state.unsentRuns.filter((run) => !runIds.includes(run.id))
    },
    bestRunsReceived(state, { payload: runs }) {
      runs.forEach((run) => keepIfBest(state, run))
    }
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectBestRuns: (state) => state.bestRuns,
    selectUnsentRuns: (state) => state.unsentRuns
  }
})

export const { reducer } = trainingSlice
export const persistedKeys = ['bestRuns', 'unsentRuns']
export const { runFinished, runsUploaded, bestRunsReceived } = trainingSlice.actions
export const { selectBestRuns, selectUnsentRuns } = trainingSlice.selectors
