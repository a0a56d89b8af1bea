export * from './account-provider'
