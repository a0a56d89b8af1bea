export * from './business-api'
export * from './errors'
export * from './http-api'
export * from './rental-api'
