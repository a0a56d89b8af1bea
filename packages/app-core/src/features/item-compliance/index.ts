export * from './use-item-compliance-list'
export * from './use-item-requirements'
export * from './use-item-warnings'
