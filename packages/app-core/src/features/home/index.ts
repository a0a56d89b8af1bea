export * from './use-home'
