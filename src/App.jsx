import { QueryClientProvider } from '@tanstack/react-query'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { i18n } from './i18n'
import { RootNavigator } from './navigation/RootNavigator'
import { CrashScreen } from './screens/CrashScreen'
import { RuntimeContext } from './services/context'
import { THEMES } from './styles'

export function App({ runtime }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <PaperProvider theme={theme}>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </PaperProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  )
}
