export * from './use-deposit-actions'
export * from './use-deposit-section'
