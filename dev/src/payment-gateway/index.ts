export * from './fake-payment-gateway'
export * from './in-memory-card-processor'
