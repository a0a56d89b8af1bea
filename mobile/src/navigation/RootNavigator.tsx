import { createDrawerNavigator } from '@react-navigation/drawer'
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { useSession, useStartRoute } from '@rentlark/app-core'
import { ROUTE_PATHS, type Route, type RouteName } from '@rentlark/contract'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'
import { usePalette } from '../config/theme'
import { DrawerContent } from './DrawerContent'
import { RouteHost } from './RouteHost'
import { isSignedOutRoute } from './screens'
import { createResetAction, createStackEntry, Stack, type StackParamList } from './stack'

const ROUTE_NAMES = Object.keys(ROUTE_PATHS) as RouteName[]
const DRAWER_WIDTH = 304

const Drawer = createDrawerNavigator<{ stack: undefined }>()

const StackNavigator = (): ReactNode => {
  const [initialEntry] = useState(createStackEntry(useStartRoute()))
  const isSignedOut = isSignedOutRoute(initialEntry.name)
  return (
    <Stack.Navigator initialRouteName={initialEntry.name} screenOptions={{ headerShown: false }}>
      {ROUTE_NAMES.filter((name) => isSignedOutRoute(name) === isSignedOut).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={RouteHost}
          initialParams={name === initialEntry.name ? initialEntry.params : undefined}
        />
      ))}
    </Stack.Navigator>
  )
}

const SessionNavigator = ({ isSignedIn }: { isSignedIn: boolean }): ReactNode => {
  const palette = usePalette()
  const container = useNavigationContainerRef<StackParamList>()
  const startRoute = useStartRoute()
  const colors = { ...DefaultTheme.colors, background: palette.background, card: palette.surface }

  const openAsRoot = (route: Route): void =>
    container.dispatch({
      ...createResetAction(createStackEntry(route, startRoute.businessId)),
      target: container.getRootState()?.routes[0]?.state?.key,
    })

  // On Android, Back leaves the app only from the start screen.
  const handleBackPress = useEffectEvent((): boolean => {
    const isHandled = isSignedIn && !container.canGoBack() && container.getCurrentRoute()?.name !== startRoute.name
    if (isHandled) {
      openAsRoot(startRoute)
    }
    return isHandled
  })
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
    return () => subscription.remove()
  }, [])

  return (
    <NavigationContainer
      ref={container}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => void hideAsync()}
    >
      {isSignedIn ? (
        <Drawer.Navigator
          drawerContent={({ navigation }) => (
            <DrawerContent
              onSelect={(route) => {
                navigation.closeDrawer()
                openAsRoot(route)
              }}
            />
          )}
          screenOptions={({ route }) => ({
            headerShown: false,
            drawerType: 'front',
            drawerStyle: { width: DRAWER_WIDTH, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
            // Elsewhere the same gesture goes back, or scrolls a timeline.
            swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? 'home') === 'home',
          })}
        >
          <Drawer.Screen name="stack" component={StackNavigator} />
        </Drawer.Navigator>
      ) : (
        <StackNavigator />
      )}
    </NavigationContainer>
  )
}

/** Each sign-in and sign-out starts with a new navigation state. */
export const RootNavigator = (): ReactNode => {
  const { account } = useSession()
  return <SessionNavigator key={account?.user.id} isSignedIn={account !== null} />
}
