export const deposits = {
  title: 'Deposit',
  held: 'Deposit held',
  heldAmount: '{{amount}} held',
  settled: 'No deposit is held any more',
  emptyHint: 'The deposit of {{amount}} has not been collected yet.',
  cardTerminal: 'Card terminal',
  kinds: {
    collect: 'Collected',
    apply: 'Applied to {{number}}',
    refund: 'Refunded',
    reversal: 'Returned from {{number}}',
  },
  collect: {
    label: 'Collect',
    title: 'Collect deposit',
    description: 'Record the money that you have received. It stays apart from invoices until you apply or refund it.',
    done: 'Deposit collected',
  },
  apply: {
    label: 'Apply',
    title: 'Apply deposit',
    description: 'Pay an invoice from the {{held}} that you hold.',
    invoiceOption: '{{number}} · {{amount}} due',
    done: 'Deposit applied',
  },
  refund: {
    label: 'Refund',
    title: 'Refund deposit',
    description: 'You hold {{held}}. Pay it back, then record it here.',
    stillOwed: 'The client still owes {{amount}} on this booking.',
    done: 'Deposit refunded',
  },
}
