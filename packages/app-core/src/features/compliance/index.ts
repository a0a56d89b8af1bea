export * from './use-compliance-list'
