export * from './deployment'
export * from './replica'
