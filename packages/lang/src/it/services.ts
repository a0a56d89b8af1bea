export const services = {
  add: 'Aggiungi servizio',
  edit: 'Modifica servizio',
  emptyHint: 'Offra extra come consegna, assicurazione o pulizia.',
  price: 'Prezzo',
  per: 'Addebito',
  units: { booking: 'A prenotazione', day: 'Al giorno' },
  saved: 'Servizio salvato',
  deleteTitle: 'Eliminare {{name}}?',
  deleteMessage: 'Non sarà più prenotabile. Resta nelle prenotazioni che lo includono già.',
  deleted: 'Servizio eliminato',
}
