export * from './use-settings'
