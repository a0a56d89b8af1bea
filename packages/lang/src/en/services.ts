export const services = {
  add: 'Add service',
  edit: 'Edit service',
  emptyHint: 'Offer extras such as delivery, insurance or cleaning.',
  price: 'Price',
  per: 'Charged',
  units: { booking: 'Per booking', day: 'Per day' },
  saved: 'Service saved',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'It can no longer be booked. Bookings that already include it keep it.',
  deleted: 'Service deleted',
}
