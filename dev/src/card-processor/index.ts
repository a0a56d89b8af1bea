export * from './fake-card-processor'
