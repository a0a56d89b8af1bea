export const refunds = {
  title: 'Erstattungen',
  refund: 'Erstatten',
  emptyHint: 'Hier erscheinen Beträge, die nach einer Gutschrift zurückgezahlt wurden.',
  statuses: { pending: 'Läuft', succeeded: 'Erstattet', cancelled: 'Abgebrochen' },
  dueForManager: 'Der Kunde hat auf {{number}} zu viel gezahlt.',
  dueForClient: 'Das steht Ihnen von {{businessName}} aus {{number}} zu.',
  formTitle: 'Zahlung erstatten',
  formDescription: '{{clientName}} hat am {{date}} {{amount}} gezahlt ({{method}}).',
  cardHint: 'Der Betrag geht sofort an die Karte zurück.',
  manualHint: 'Zahlen Sie den Betrag selbst zurück und erfassen Sie ihn dann hier.',
  referenceHint: 'Der Kunde kann diese Angabe sehen.',
  saved: 'Erstattung erfasst',
  pendingTitle: 'Erstattung von {{amount}} auf die Karte läuft',
  pendingMessage:
    'Der Kartenzahlungsdienst hat sie noch nicht bestätigt. Rentlark versucht es weiter und zahlt nie doppelt.',
  cancel: {
    label: 'Erstattung stoppen',
    title: 'Diese Erstattung stoppen?',
    message:
      'Prüfen Sie zuerst beim Kartenzahlungsdienst, dass sie nicht ausgezahlt wurde. Danach können Sie anders erstatten.',
    keep: 'Weiter versuchen',
  },
}
