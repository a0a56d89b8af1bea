export const uploads = {
  title: 'Caricamenti',
  unsent: 'Non ancora inviato',
  view: 'Vedi caricamenti',
  emptyHint: 'È stato inviato tutto.',
  explanation: 'I caricamenti sono salvati su questo dispositivo. Vengono inviati quando Rentlark è aperto e online.',
  queued: 'Salvato su questo dispositivo. Verrà inviato automaticamente.',
  sent: {
    agreement: 'Contratto firmato salvato',
    document: 'Documento inviato',
    incident: 'Segnalazione inviata',
    inspection: 'Rapporto di ispezione inviato',
  },
  refused: {
    agreement: 'Impossibile inviare il contratto firmato. Resta in Caricamenti.',
    document: 'Impossibile inviare il documento. Resta in Caricamenti.',
    incident: 'Impossibile inviare la segnalazione. Resta in Caricamenti.',
    inspection: 'Impossibile inviare il rapporto di ispezione. Resta in Caricamenti.',
  },
  storageFailed: 'Impossibile salvare sul dispositivo. Liberi spazio e riprovi.',
  waitingCount: { one: '{{count}} caricamento in attesa di invio', other: '{{count}} caricamenti in attesa di invio' },
  refusedCount: {
    one: 'Impossibile inviare {{count}} caricamento',
    other: 'Impossibile inviare {{count}} caricamenti',
  },
  states: {
    refused: 'Non inviato',
    sending: 'Invio in corso',
    offline: 'In attesa di connessione',
    waiting: 'In coda',
  },
  failures: {
    image_missing: 'Una foto non è più su questo dispositivo. Scelga Modifica e la aggiunga di nuovo.',
    not_found: 'L’elemento a cui si riferisce non esiste più o non vi ha più accesso.',
    payload_too_large:
      'Una foto è troppo grande per il server. Scelga Modifica e la sostituisca con un ritaglio più piccolo.',
    unsupported_media_type: 'Il server non riesce a leggere una delle foto. Scelga Modifica e la sostituisca.',
  },
  discard: 'Scarta',
  discardTitle: 'Scartare «{{label}}»?',
  discardMessage: 'Non è stato inviato e verrà eliminato da questo dispositivo insieme alle foto.',
  unreadable: {
    title: 'Caricamento illeggibile',
    message:
      'Questa versione di Rentlark non riesce a leggerlo. Aggiorni l’app, oppure ne copi il testo e lo inserisca di nuovo.',
  },
}
