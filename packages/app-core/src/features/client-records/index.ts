export * from './use-client-records'
