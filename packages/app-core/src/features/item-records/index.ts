export * from './use-item-records'
