import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

const appStateListeners = new Set()

beforeEach(() => {
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
})

/** Moves the app to the 'background', or makes it 'active' again. */
export function setAppState(state) {
  AppState.currentState = state
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)))
}

/** Advances Jest's fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}
