export * from './use-charges'
