export * from './use-incident-detail'
export * from './use-incident-form'
export * from './use-incident-list'
