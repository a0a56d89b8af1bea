export const dashboard = {
  today: 'Today, {{date}}',
  counts: {
    pickupCount: 'Pickups today',
    returnCount: 'Returns today',
    overdueInvoiceCount: 'Overdue invoices',
    pendingDocumentCount: 'Pending documents',
    openIncidentCount: 'Open incidents',
    requestCount: 'Booking requests',
    pendingChangeCount: 'Change requests',
    submittedOnboardingCount: 'Clients to approve',
    pendingTransferCount: 'Transfers to check',
  },
  review: { title: 'To review', emptyHint: 'Nothing is waiting for you. Requests from clients appear here.' },
  pickup: { title: 'Pickups', emptyHint: 'No pickups are due. A confirmed booking appears here on its start date.' },
  return: { title: 'Returns', emptyHint: 'No returns are due. An active booking appears here on its end date.' },
  setup: {
    title: 'Set up your business',
    progress: '{{doneCount}} of {{stepCount}} steps done',
    steps: {
      hasItem: { label: 'Add your first item', hint: 'What you rent out, and its daily rate.' },
      hasClient: { label: 'Invite your first client', hint: 'They fill in their own details and documents.' },
      hasTransferInstructions: { label: 'Add your bank details', hint: 'Clients see them when they pay by transfer.' },
      hasBooking: { label: 'Make your first booking', hint: 'Choose a client, an item and the dates.' },
    },
  },
}
