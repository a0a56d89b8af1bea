export * from './use-dashboard'
export * from './use-due-bookings'
