import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** False while the app is in the background or another screen, such as a real alarm, covers this one. */
export function useIsScreenVisible() {
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active')
  return useIsFocused() && isAppActive
}
