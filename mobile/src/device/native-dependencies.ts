import { createCheckoutGateway, createHttpApi } from '@rentlark/app-core/api'
import * as SecureStore from 'expo-secure-store'
import { Linking, Share } from 'react-native'
import type { AppDependencies } from '../context/dependencies-context'
import { nativeDownloads } from './downloads'
import { nativeImageStore } from './image-store'
import { NativeDatePicker } from './NativeDatePicker'
import { paymentSheet } from './payment-sheet'

export const NATIVE_DEPENDENCIES: AppDependencies = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  createApi: createHttpApi,
  createPaymentGateway: (api) => createCheckoutGateway(api, paymentSheet),
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    // A backup must not carry a session to another device.
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  imageStore: nativeImageStore,
  downloads: nativeDownloads,
  shareText: async (message) => {
    await Share.share({ message })
  },
  DatePicker: NativeDatePicker,
  subscribeToLinks: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
