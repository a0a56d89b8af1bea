export const search = {
  label: 'Search everything',
  placeholder: 'Name, number, phone or registration',
  hint: 'Find a booking, client, item or invoice.',
  noResults: 'Nothing found for “{{search}}”. Check the spelling, or type less.',
  resultCount: { one: '{{count}} result', other: '{{count}} results' },
  viewAll: {
    clients: 'View all matching clients',
    items: 'View all matching items',
    bookings: 'View all matching bookings',
    invoices: 'View all matching invoices',
  },
  keys: { control: 'Ctrl', move: 'Move', open: 'Open' },
}
