import { useRequiredContext, type KeyValueStorage, type Platform } from '@rentlark/app-core'
import { createContext, type ComponentType } from 'react'

/** A date picker is open for as long as it is mounted. Dates are in the device's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'datetime'
  title: string
  initialValue: Date
  minimumDate?: Date
  maximumDate?: Date
  onConfirm: (value: Date) => void
  onDismiss: () => void
}

/** What an entry point supplies: the server, and the modules that exist only on a device. */
export interface AppDependencies extends Pick<
  Platform,
  'createApi' | 'createPaymentGateway' | 'downloads' | 'imageStore' | 'shareText'
> {
  /** The server's origin until the user changes it. If it is empty, the sign-in screen asks for one. */
  defaultServerUrl: string
  /** Holds the session tokens. */
  secureStorage: KeyValueStorage
  DatePicker: ComponentType<DatePickerProps>
  /** Calls `listener` with each link that reaches the running app. Returns the unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void
}

export const DependenciesContext = createContext<AppDependencies | null>(null)

export const useDependencies = (): AppDependencies => useRequiredContext(DependenciesContext, 'App')
