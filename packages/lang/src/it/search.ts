export const search = {
  label: 'Cerca ovunque',
  placeholder: 'Nome, numero, telefono o targa',
  hint: 'Trovi una prenotazione, un cliente, un bene o una fattura.',
  noResults: 'Nessun risultato per «{{search}}». Controlli l’ortografia o scriva meno.',
  resultCount: { one: '{{count}} risultato', other: '{{count}} risultati' },
  viewAll: {
    clients: 'Vedi tutti i clienti trovati',
    items: 'Vedi tutti i beni trovati',
    bookings: 'Vedi tutte le prenotazioni trovate',
    invoices: 'Vedi tutte le fatture trovate',
  },
  keys: { control: 'Ctrl', move: 'Sposta', open: 'Apri' },
}
