import { AppProvider, createRuntime } from '@rentlark/app-core'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useMemo, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { PAPER_SETTINGS } from './components/Icon'
import { ToastHost } from './components/ToastHost'
import { THEMES } from './config/theme'
import { DependenciesContext, useDependencies, type AppDependencies } from './context/dependencies-context'
import { ServerContext, useStoredServer, type Server } from './context/server-context'
import { createPlatform } from './device/platform'
import { IncomingLinkProvider } from './navigation/IncomingLinkProvider'
import { RootNavigator } from './navigation/RootNavigator'

void preventAutoHideAsync()

/** Each server has its own runtime, and therefore its own token, cache and upload queue. */
const ServerApp = ({ server }: { server: Server }): ReactNode => {
  const dependencies = useDependencies()
  const runtime = useMemo(() => createRuntime(createPlatform(dependencies, server.url)), [dependencies, server.url])
  return (
    <ServerContext value={server}>
      <AppProvider runtime={runtime} fallback={null}>
        <RootNavigator />
      </AppProvider>
    </ServerContext>
  )
}

export const App = ({ dependencies }: { dependencies: AppDependencies }): ReactNode => {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']
  const server = useStoredServer(dependencies.defaultServerUrl)
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar style="light" />
              <IncomingLinkProvider>{server && <ServerApp key={server.url} server={server} />}</IncomingLinkProvider>
              <ToastHost />
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  )
}
