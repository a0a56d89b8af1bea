export * from './in-memory-card-processor'
