export const compliance = {
  emptyHint: 'Nessun documento è mancante, scaduto o in scadenza nei prossimi {{count}} giorni.',
  daysAgo: { one: 'Ieri', other: '{{count}} giorni fa' },
  daysLeft: { one: 'Domani', other: 'Tra {{count}} giorni' },
  today: 'Oggi',
  allDocuments: 'Tutti i documenti',
}
