export const compliance = {
  emptyHint: 'Kein Dokument fehlt, ist abgelaufen oder läuft in den nächsten {{count}} Tagen ab.',
  daysAgo: { one: 'Gestern', other: 'Vor {{count}} Tagen' },
  daysLeft: { one: 'Morgen', other: 'In {{count}} Tagen' },
  today: 'Heute',
  allDocuments: 'Alle Dokumente',
}
