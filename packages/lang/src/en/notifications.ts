export const notifications = {
  emptyHint: 'News about bookings, documents and invoices appears here, and so do expiry reminders.',
  notification: 'Notification',
  recent: 'Recent notifications',
  unread: 'New',
  dueDate: 'due {{date}}',
  reason: 'Reason: {{reason}}',
  reply: 'Reply: {{reason}}',
  footer: {
    withAccount: 'Sent on behalf of {{businessName}}. You can turn these emails off in Rentlark under Settings.',
    withoutAccount: 'Sent on behalf of {{businessName}}. Please contact them directly with any questions.',
  },
  links: {
    booking: 'Open booking',
    change: 'Open booking',
    credit: 'Open credit note',
    document: 'Open document',
    incident: 'Open report',
    inspection: 'Open inspection',
    invoice: 'Open invoice',
    onboarding: 'Open onboarding',
    payment: 'Open invoice',
    reminder: 'Inspect now',
  },
  types: {
    booking_requested: {
      title: 'Booking #{{bookingNumber}} requested',
      message: 'This booking is waiting for confirmation. Nothing is reserved yet.',
    },
    booking_confirmed: {
      title: 'Booking #{{bookingNumber}} confirmed',
      message: 'Your booking is confirmed and reserved for you.',
    },
    booking_changed: {
      title: 'Booking #{{bookingNumber}} changed',
      message: 'This booking has been changed. These are the current details.',
    },
    booking_cancelled: { title: 'Booking #{{bookingNumber}} cancelled', message: 'This booking has been cancelled.' },
    booking_renewal_conflict: {
      title: 'Booking #{{bookingNumber}} could not be renewed',
      message: 'An item is not free for the next period. The booking renews by itself as soon as it is.',
    },
    booking_renewal_ineligible: {
      title: 'Booking #{{bookingNumber}} could not be renewed',
      message:
        'The client’s approval or a required document is missing or has expired. The booking renews by itself once that is put right.',
    },
    booking_renewal_limit: {
      title: 'Booking #{{bookingNumber}} could not be renewed',
      message: 'The booking has reached the limit of 10 years, or the highest total. Add a new booking to carry on.',
    },
    booking_signed: {
      title: 'Rental agreement for booking #{{bookingNumber}}',
      message: 'Your signed rental agreement is attached. Please keep it for your records.',
    },
    change_requested: {
      title: 'Change requested for booking #{{bookingNumber}}',
      message: 'A client has asked for a change. It applies only once you approve it.',
    },
    change_approved: {
      title: 'Change to booking #{{bookingNumber}} approved',
      message: 'The change that you asked for has been made.',
    },
    change_rejected: {
      title: 'Change to booking #{{bookingNumber}} declined',
      message: 'The change that you asked for is not possible. Your booking stays as it was.',
    },
    onboarding_submitted: {
      title: 'Onboarding to review',
      message: 'A client has finished onboarding and is waiting for your approval.',
    },
    onboarding_approved: { title: 'Onboarding approved', message: 'Your details have been checked and approved.' },
    onboarding_rejected: {
      title: 'Onboarding needs changes',
      message: 'Your onboarding could not be approved. Please correct it and submit it again.',
    },
    document_submitted: {
      title: '{{documentType}} to review',
      message: 'A client has uploaded a document that is waiting for your review.',
    },
    document_approved: { title: '{{documentType}} approved', message: 'Your document has been checked and approved.' },
    document_rejected: {
      title: '{{documentType}} rejected',
      message: 'Your document could not be accepted. Please provide it again.',
    },
    document_expiring: {
      title: '{{documentType}} expires on {{expiry}}',
      message: 'Your document expires soon. Please provide a renewed one in good time.',
    },
    document_expired: {
      title: '{{documentType}} expired on {{expiry}}',
      message: 'Your document has expired. Please provide a renewed one.',
    },
    invoice_issued: { title: 'Invoice {{invoiceNumber}} issued', message: 'You have a new invoice.' },
    payment_reported: {
      title: 'Transfer reported for invoice {{invoiceNumber}}',
      message: 'A client says that they have paid. Confirm the payment once the money has arrived.',
    },
    payment_received: {
      title: 'Payment received for invoice {{invoiceNumber}}',
      message: 'This payment has been received.',
    },
    payment_rejected: {
      title: 'Payment for invoice {{invoiceNumber}} not confirmed',
      message: 'The payment that you reported could not be confirmed.',
    },
    invoice_overdue: {
      title: 'Reminder: invoice {{invoiceNumber}} is overdue',
      message: 'This amount is still open. If you have paid in the last few days, please ignore this reminder.',
    },
    credit_issued: {
      title: 'Credit note {{invoiceNumber}} issued',
      message: 'This amount has been taken off your invoices. Anything that you have overpaid is due back to you.',
    },
    payment_refunded: {
      title: 'Refund for invoice {{invoiceNumber}}',
      message: 'This amount has been refunded. By card or bank transfer, it can take a few days to arrive.',
    },
    payment_reversed: {
      title: 'Payment for invoice {{invoiceNumber}} reversed',
      message: 'This payment has been taken off your invoice, and its receipt no longer applies.',
    },
    inspection_issue: {
      title: 'Inspection found an issue',
      message: 'At least one checklist row of this inspection is marked as an issue.',
    },
    reminder_inspection: {
      title: 'Inspection due for booking #{{bookingNumber}}',
      message:
        'It is time for the regular inspection of your rental. Please go through the checklist and send your report.',
    },
    incident_reported: { title: 'Incident reported', message: 'Damage or an accident has been reported.' },
    incident_replied: { title: 'Reply to your incident report', message: 'There is a reply to your report.' },
    incident_closed: { title: 'Incident closed', message: 'The report has been reviewed and closed.' },
    invoice_voided: {
      title: 'Invoice {{invoiceNumber}} voided',
      message: 'This invoice no longer applies. Please do not pay it.',
    },
    booking_deposit_collected: {
      title: 'Deposit received for booking #{{bookingNumber}}',
      message: 'This amount is held as your deposit. What is not needed for your invoices is paid back.',
    },
    booking_deposit_refunded: {
      title: 'Deposit refunded for booking #{{bookingNumber}}',
      message:
        'This amount of your deposit has been paid back. By card or bank transfer, it can take a few days to arrive.',
    },
  },
}
