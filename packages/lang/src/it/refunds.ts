export const refunds = {
  title: 'Rimborsi',
  refund: 'Rimborsa',
  emptyHint: 'Le somme restituite dopo una nota di credito compaiono qui.',
  statuses: { pending: 'In corso', succeeded: 'Rimborsato', cancelled: 'Annullato' },
  dueForManager: 'Il cliente ha pagato in eccesso {{number}}.',
  dueForClient: '{{businessName}} le deve questo importo per {{number}}.',
  formTitle: 'Rimborsa pagamento',
  formDescription: '{{clientName}} ha pagato {{amount}} il {{date}} ({{method}}).',
  cardHint: 'La somma torna subito sulla carta.',
  manualHint: 'Restituisca lei la somma, poi la registri qui.',
  referenceHint: 'Visibile al cliente.',
  saved: 'Rimborso registrato',
  pendingTitle: 'Rimborso su carta di {{amount}} in corso',
  pendingMessage:
    'Il servizio di pagamento non lo ha ancora confermato. Rentlark continua a provare e non rimborsa mai due volte.',
  cancel: {
    label: 'Interrompi i tentativi',
    title: 'Interrompere questo rimborso su carta?',
    message:
      'Verifichi prima con il servizio di pagamento che non sia stato eseguito. Potrà poi rimborsare in altro modo.',
    keep: 'Continua a provare',
  },
}
