import { App, NATIVE_DEPENDENCIES, type AppDependencies } from '@rentlark/mobile/app'
import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { BROWSER_STAND_INS } from './browser-stand-ins'

const DEV_SERVER_PORT = 4000

const isBrowser = Platform.OS === 'web'
// `npm run dev` runs on the machine that serves this bundle.
const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0]

const dependencies: AppDependencies = {
  ...NATIVE_DEPENDENCIES,
  ...(isBrowser && BROWSER_STAND_INS),
  defaultServerUrl: `http://${hostname ?? 'localhost'}:${DEV_SERVER_PORT}`,
}

export const DevApp = (): ReactNode => <App dependencies={dependencies} />
