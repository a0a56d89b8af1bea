export * from './use-list-transfer'
