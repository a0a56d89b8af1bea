export * from './use-booking-presenter'
export * from './use-booking-source'
export * from './use-price-presenter'
export * from './use-related-bookings'
