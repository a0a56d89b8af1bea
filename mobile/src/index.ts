// What an entry point needs to start the app and to implement its dependencies.
import './device/polyfills'

export * from './App'
export * from './components/DatePickerSheet'
export type * from './context/dependencies-context'
export * from './device/native-dependencies'
