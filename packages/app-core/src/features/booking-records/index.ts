export * from './use-booking-records'
