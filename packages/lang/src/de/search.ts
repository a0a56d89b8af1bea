export const search = {
  label: 'Alles durchsuchen',
  placeholder: 'Name, Nummer, Telefon oder Kennzeichen',
  hint: 'Finden Sie Buchungen, Kunden, Mietobjekte und Rechnungen.',
  noResults: 'Keine Treffer für „{{search}}“. Prüfen Sie die Schreibweise oder geben Sie weniger ein.',
  resultCount: { one: '{{count}} Treffer', other: '{{count}} Treffer' },
  viewAll: {
    clients: 'Alle passenden Kunden anzeigen',
    items: 'Alle passenden Mietobjekte anzeigen',
    bookings: 'Alle passenden Buchungen anzeigen',
    invoices: 'Alle passenden Rechnungen anzeigen',
  },
  keys: { control: 'Strg', move: 'Auswählen', open: 'Öffnen' },
}
