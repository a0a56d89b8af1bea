import { createDrawerNavigator } from '@react-navigation/drawer'
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native'
import { useSession, useStartRoute, useTranslation } from '@rentlark/app-core'
import { ROUTE_PATHS, type Route, type RouteName } from '@rentlark/contract'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { BackHandler, Platform, useWindowDimensions } from 'react-native'
import { usePalette } from '../config/theme'
import { DrawerContent } from './DrawerContent'
import { RouteHost } from './RouteHost'
import { isSignedOutRoute } from './screens'
import { createResetAction, createStackEntry, Stack, type StackParamList } from './stack'

const ROUTE_NAMES = Object.keys(ROUTE_PATHS) as RouteName[]
const DRAWER_WIDTH = 304
/** The strip beside the open drawer, which closes it. */
const MIN_BACKDROP_WIDTH = 48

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

interface SessionNavigatorProps {
  isSignedIn: boolean
  initialState: NavigationState | undefined
  onStateChange: (state: NavigationState | undefined) => void
}

const SessionNavigator = ({ isSignedIn, ...containerProps }: SessionNavigatorProps): ReactNode => {
  const { t } = useTranslation()
  const palette = usePalette()
  const { width, fontScale } = useWindowDimensions()
  const drawerWidth = Math.min(DRAWER_WIDTH * fontScale, width - MIN_BACKDROP_WIDTH)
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
      {...containerProps}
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
            overlayAccessibilityLabel: t('phone.dismiss'),
            drawerStyle: { width: drawerWidth, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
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

/** Each sign-in starts with a new navigation state, unless the user returns to a session that has expired. */
export const RootNavigator = (): ReactNode => {
  const { account, expiry } = useSession()
  const [statesByUserId] = useState(() => new Map<string, NavigationState | undefined>())
  const userId = account?.user.id

  useEffect(() => {
    if (!userId && !expiry) {
      statesByUserId.clear()
    }
  }, [expiry, statesByUserId, userId])

  return (
    <SessionNavigator
      key={userId}
      isSignedIn={userId !== undefined}
      initialState={userId ? statesByUserId.get(userId) : undefined}
      onStateChange={(state) => userId && statesByUserId.set(userId, state)}
    />
  )
}
