export const home = {
  subtitle: 'Your rentals with {{businessName}}',
  browse: 'Browse and book',
  active: 'Active bookings',
  upcoming: 'Upcoming bookings',
  upcomingHint: 'Nothing is planned. Browse what is free, and send a request.',
  unpaid: 'Unpaid invoices',
  unpaidHint: 'You have nothing to pay.',
  contact: 'Need help?',
  start: { today: 'Starts today', inDays: { one: 'Starts tomorrow', other: 'Starts in {{count}} days' } },
  end: { today: 'Due back today', inDays: { one: 'Due back tomorrow', other: 'Due back in {{count}} days' } },
}
