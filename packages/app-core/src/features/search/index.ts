export * from './use-record-search'
