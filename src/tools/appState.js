import { AppState } from 'react-native'

/** Calls `listener` whenever the app becomes active. Returns the unsubscribe function. */
export function subscribeToResume(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}

export async function waitUntilActive() {
  if (AppState.currentState === 'active') return
  await new Promise((resolve) => {
    const unsubscribe = subscribeToResume(() => {
      unsubscribe()
      resolve()
    })
  })
}
