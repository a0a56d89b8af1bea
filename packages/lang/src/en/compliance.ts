export const compliance = {
  emptyHint: 'No document is missing, has expired, or expires in the next {{count}} days.',
  daysAgo: { one: 'Yesterday', other: '{{count}} days ago' },
  daysLeft: { one: 'Tomorrow', other: 'In {{count}} days' },
  today: 'Today',
  allDocuments: 'All documents',
}
