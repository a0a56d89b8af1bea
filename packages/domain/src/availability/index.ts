export * from './conflicts'
export * from './reservations'
export * from './usage'
