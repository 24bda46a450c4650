import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useState } from 'react'
import BootSplash from 'react-native-bootsplash'
import { useSelector } from 'react-redux'

import { FireAnnouncer } from '../screens/components/FireAnnouncer'
import { RestoringScreen } from '../screens/RestoringScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { selectSessionStatus } from '../store/session'
import { useTheme } from '../styles'
import { navigationRef } from './navigationRef'
import { NotificationRouter } from './NotificationRouter'
import { SIGNED_IN_ROUTES } from './routes'

const Stack = createNativeStackNavigator()
const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait_up' }

export function RootNavigator() {
  const theme = useTheme()
  const sessionStatus = useSelector(selectSessionStatus)
  const [isReady, setIsReady] = useState(false)
  const isSignedIn = sessionStatus === 'signedIn'

  function handleReady() {
    setIsReady(true)
    BootSplash.hide({ fade: true })
  }

  if (sessionStatus === 'restoring') return <RestoringScreen />

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation} onReady={handleReady}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn ? (
          SIGNED_IN_ROUTES.map((route) => <Stack.Screen key={route.name} {...route} />)
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
      {isSignedIn && <FireAnnouncer />}
      {isSignedIn && isReady && <NotificationRouter />}
    </NavigationContainer>
  )
}
