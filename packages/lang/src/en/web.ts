export const web = {
  skipToContent: 'Skip to content',
  moreActionsFor: 'More actions for {{name}}',
  showOptions: 'Show options',
  hideOptions: 'Hide options',
  noSelection: 'No selection',
  resetFilters: 'Reset',
  sort: { ascending: '{{label}}, ascending', descending: '{{label}}, descending' },
  paging: {
    range: 'Rows {{first}} to {{last}}',
    previous: 'Previous page',
    next: 'Next page',
    failed: 'Could not load more. Try again.',
  },
  notFound: {
    title: 'Page not found',
    hint: 'This page does not exist, or is not available to you.',
    action: 'Go to the start page',
  },
  error: {
    title: 'This page could not be shown',
    unexpected: 'Something went wrong. Reloading usually helps.',
    outdated: 'Rentlark may have been updated. Reload to get the latest version.',
    offline: 'It is not saved on this device yet. Reload once you are back online.',
    reload: 'Reload',
  },
}
