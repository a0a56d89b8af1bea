export const itemRecords = {
  current: { manager: 'Current booking', client: 'Your current booking' },
  next: 'Next bookings',
  noneNext: 'Nothing is booked ahead.',
  past: 'Past bookings',
  swappedOut: 'Swapped for another item',
  readings: 'Meter readings',
}
