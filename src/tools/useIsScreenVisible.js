import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** False while the app is not active, or another screen covers this one. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused()
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  return isFocused && appState === 'active'
}
