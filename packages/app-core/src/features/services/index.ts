export * from './use-service-form'
export * from './use-service-list'
