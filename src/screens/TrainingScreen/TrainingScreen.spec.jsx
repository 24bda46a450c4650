import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildPage, createErrorResponse, renderApp } from '../../../dev/testing'
import { runFinished, selectBestRuns, selectUnsentRuns } from '../../store/training'

function buildRun(overrides) {
  return {
    id: crypto.randomUUID(),
    scenarioId: 'lunchtime-alarm',
    startedAt: '2027-01-09T11:14:00.000Z',
    durationSec: 50,
    correctSteps: 3,
    totalSteps: 3,
    score: 100,
    ...overrides
  }
}

async function renderTraining({ serverRuns = [], finishedRuns = [], ...options } = {}) {
  const app = await renderApp({
    route: ['Tabs', { screen: 'Training' }],
    handlers: { 'GET /training/best-runs': buildPage(serverRuns) },
    ...options
  })
  await act(async () => finishedRuns.forEach((run) => app.runtime.store.dispatch(runFinished(run))))
  return app
}

async function waitForUploads({ api, runtime }) {
  await waitFor(() => expect(selectUnsentRuns(runtime.store.getState())).toEqual([]))
  return api.getRequests('POST /training/runs').map((request) => request.body.items)
}

test('lists twelve scenarios with their difficulty while offline', async () => {
  await renderTraining({ isOffline: true })
  expect(
    screen.getAllByRole('button', { name: /(Beginner|Intermediate|Advanced).*not tried yet/ })
  ).toHaveLength(12)
})

test.each([
  [100, 67],
  [67, 100]
])('shows the better of %i on the server and %i on the phone', async (serverScore, phoneScore) => {
  await renderTraining({
    serverRuns: [buildRun({ score: serverScore })],
    finishedRuns: [buildRun({ score: phoneScore })]
  })
  expect(await screen.findByRole('button', { name: /Lunchtime alarm.*best score 100/ })).toBeOnTheScreen()
})

test('continues with the first scenario that has no result', async () => {
  await renderTraining({ serverRuns: [buildRun()] })
  fireEvent.press(await screen.findByRole('button', { name: 'Continue training' }))
  expect(await screen.findByRole('heading', { name: 'A quiet corridor' })).toBeOnTheScreen()
})

test('says that an offline result is saved on the phone', async () => {
  await renderTraining({ isOffline: true, finishedRuns: [buildRun()] })
  expect(await screen.findByText(/saved on this phone/)).toBeOnTheScreen()
})

test('uploads an offline run after a restart', async () => {
  const run = buildRun()
  const { services } = await renderTraining({ isOffline: true, finishedRuns: [run] })
  const app = await renderTraining({ services })
  expect(await waitForUploads(app)).toEqual([[run]])
})

test('uploads a backlog in batches on reconnect', async () => {
  const app = await renderTraining({
    isOffline: true,
    finishedRuns: Array.from({ length: 101 }, () => buildRun())
  })
  await app.setOffline(false)
  expect((await waitForUploads(app)).map((items) => items.length)).toEqual([100, 1])
})

test('erases all runs when the session expires', async () => {
  const { api, runtime, setOffline } = await renderTraining({ isOffline: true, finishedRuns: [buildRun()] })
  api.setHandler('POST /training/runs', createErrorResponse(401, 'unauthorized'))
  await setOffline(false)
  await screen.findByRole('button', { name: 'Send code' })
  const state = runtime.store.getState()
  expect([selectBestRuns(state), selectUnsentRuns(state)]).toEqual([{}, []])
})
