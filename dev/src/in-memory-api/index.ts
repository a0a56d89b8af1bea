export * from './in-memory-rental-api'
export * from './sample-business'
