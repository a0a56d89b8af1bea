import type { Synonyms } from './synonyms'

const DAILY_RATE = 'prezzo al giorno, prezzo giornaliero, tariffa al giorno'
const CLIENT_NAME = 'nome cliente, nominativo, cliente'
const SURNAME = 'cognome'
const ITEM_NAME = 'articolo, prodotto, attrezzatura, veicolo, immobile'

export const it: Synonyms = {
  headers: {
    items: {
      name: ITEM_NAME,
      dailyRate: `${DAILY_RATE}, tariffa, prezzo`,
      code: 'codice articolo',
      deposit: 'deposito cauzionale',
      stockQuantity: 'giacenza, q.tà',
    },
    clients: {
      name: `${CLIENT_NAME}, nome e cognome, ${SURNAME}, ragione sociale`,
      phone: 'cellulare',
      taxId: 'partita IVA, P. IVA, codice fiscale',
      city: 'comune',
    },
    bookings: {
      reference: 'numero prenotazione, numero contratto',
      client: CLIENT_NAME,
      item: `${ITEM_NAME}, targa`,
      start: 'data di inizio, data inizio, dal, ritiro',
      end: 'data di fine, data fine, al, riconsegna',
      quantity: 'q.tà',
      dailyRate: DAILY_RATE,
      price: 'prezzo unitario, canone',
      rowTotal: 'totale, importo',
    },
  },
  surnameHeaders: SURNAME,
  ambiguousNameHeaders: 'nome',
  values: {
    available: 'attivo, noleggiato',
    maintenance: 'in manutenzione, in riparazione',
    retired: 'inattivo, venduto',
    requested: 'preventivo',
    confirmed: 'confermato, prenotato',
    cancelled: 'annullato',
  },
  headerNotes: 'obbligatorio, facoltativo, giorni, GG/MM/AAAA',
  months: {},
}
