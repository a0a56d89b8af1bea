export * from './use-compliance-list'
export * from './use-compliance-views'
