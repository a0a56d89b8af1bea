export const businessSettings = {
  details: {
    title: 'Dettagli',
    summary: 'Nome, contatti, fuso orario e valuta',
    description: 'I clienti vedono nome e contatti nelle fatture e nelle email.',
    emailHint: 'Qui arrivano le risposte a inviti e notifiche.',
  },
  addon: {
    title: 'Modulo e controlli',
    summary: 'Settore, documenti richiesti e lista di controllo',
    description: 'Il modulo definisce i campi dei beni e suggerisce documenti e una lista di controllo.',
    requiredDocuments: 'Documenti richiesti',
    requiredDocumentsHint:
      'Servono a ogni cliente prima della prossima prenotazione. Ne scelga uno o ne scriva uno nuovo.',
    checklist: 'Lista di controllo per le ispezioni',
    checklistHint: 'Ogni voce si segna come OK, Problema o N/A. Le ispezioni passate non cambiano.',
  },
  terms: {
    title: 'Condizioni',
    summary: 'Ciò che i clienti accettano alla registrazione',
    description: 'I clienti le accettano alla registrazione. Ogni modifica crea una nuova versione.',
    label: 'Condizioni di noleggio',
    versionHint: 'Versione {{version}}',
    defaultHint:
      'Versione {{version}}. È il testo standard, mostrato nella lingua di ogni cliente finché non viene modificato.',
    publishTitle: 'Pubblicare la versione {{version}}?',
    publishMessage:
      'Ai clienti verrà chiesto di accettare le nuove condizioni. Quelle già accettate restano agli atti.',
    publish: 'Pubblica',
  },
  invoicing: {
    title: 'Fatturazione',
    summary: 'Coordinate bancarie, termine di pagamento e numerazione',
    description: 'Come pagano i clienti e i valori predefiniti delle nuove fatture.',
    transferInstructions: 'Istruzioni per il bonifico',
    transferInstructionsHint: 'Intestatario, IBAN e banca. I clienti li vedono al momento del pagamento.',
    paymentTerm: 'Termine di pagamento',
    paymentTermHint: 'Con 0, la fattura scade il giorno dell’emissione.',
    days: 'giorni',
    prefix: 'Prefisso del numero di fattura',
    prefixHint: 'Esempio di numero: {{example}}.',
  },
  tax: {
    title: 'Imposta',
    summary: 'Aliquote e prezzi con o senza imposta',
    description: 'Valgono per le nuove prenotazioni. Quelle esistenti mantengono la loro imposta.',
  },
  seasons: {
    title: 'Stagioni',
    summary: 'Tariffe più alte o più basse in certe date',
    description:
      'Una stagione adegua il prezzo del bene per ogni nuovo noleggio o periodo di fatturazione che inizia al suo interno.',
  },
  team: {
    title: 'Team',
    summary: 'Invito e rimozione dei gestori',
    description: 'Ogni gestore può vedere e modificare tutto in questa azienda.',
    managers: 'Gestori',
    you: 'Lei',
    removeTitle: 'Rimuovere {{name}} dal team?',
    removeMessage: 'Perde subito l’accesso e gli inviti aperti che ha inviato vengono revocati.',
    removed: 'Gestore rimosso',
    leave: 'Lascia',
    leaveTitle: 'Lasciare {{name}}?',
    leaveMessage:
      'Perderà subito l’accesso e gli inviti aperti che ha inviato saranno revocati. Per rientrare le servirà un nuovo invito.',
  },
  calendar: {
    title: 'Feed del calendario',
    summary: 'Le prenotazioni nella sua app di calendario',
    description:
      'Veda le prenotazioni in Google Calendar, Outlook o Calendario di Apple. Un feed contiene le prenotazioni future e quelle degli ultimi {{dayCount}} giorni, fino alle {{eventCount}} più vicine a oggi.',
  },
  api: {
    title: 'Chiavi API',
    summary: 'Accesso per il suo sito e altri programmi',
    description:
      'Consenta al suo sito o a un altro programma di operare con questa azienda. Una chiave smette di funzionare quando il gestore che l’ha creata lascia l’azienda.',
  },
  audit: {
    title: 'Registro attività',
    summary: 'Chi ha modificato cosa e quando',
    description: 'Chi ha modificato cosa e quando. Cerchi per nome o numero della scheda.',
  },
}
