export const dashboard = {
  today: 'Oggi, {{date}}',
  counts: {
    pickupCount: 'Ritiri di oggi',
    returnCount: 'Riconsegne di oggi',
    overdueInvoiceCount: 'Fatture scadute',
    pendingDocumentCount: 'Documenti da verificare',
    openIncidentCount: 'Sinistri aperti',
    requestCount: 'Richieste di prenotazione',
    pendingChangeCount: 'Richieste di modifica',
    submittedOnboardingCount: 'Clienti da approvare',
    dueRequirementCount: 'Certificati e manutenzioni in scadenza',
    pendingTransferCount: 'Bonifici da verificare',
    overdueInspectionCount: 'Ispezioni in ritardo',
    unbilledBookingCount: 'Prenotazioni concluse da fatturare',
    unsettledDepositCount: 'Cauzioni da regolare',
    refundDueCount: 'Rimborsi dovuti',
  },
  review: { title: 'Da verificare', emptyHint: 'Non c’è nulla in attesa. Le richieste dei clienti compaiono qui.' },
  pickup: {
    title: 'Ritiri',
    emptyHint: 'Nessun ritiro previsto. Una prenotazione confermata compare qui alla data di inizio.',
  },
  return: {
    title: 'Riconsegne',
    emptyHint: 'Nessuna riconsegna prevista. Una prenotazione in corso compare qui alla data di fine.',
  },
  setup: {
    title: 'Configuri la sua azienda',
    progress: 'Passaggi completati: {{doneCount}} su {{stepCount}}',
    steps: {
      hasItem: { label: 'Aggiunga il primo bene', hint: 'Ciò che noleggia e la sua tariffa giornaliera.' },
      hasClient: { label: 'Inviti il primo cliente', hint: 'Inserirà da sé dati e documenti.' },
      hasTransferInstructions: {
        label: 'Aggiunga le coordinate bancarie',
        hint: 'I clienti le vedono quando pagano con bonifico.',
      },
      hasBooking: {
        label: 'Crei la prima prenotazione',
        hint: 'Scelga un bene e le date. Può aggiungere il cliente al momento.',
      },
      hasAddress: { label: 'Aggiunga il suo indirizzo', hint: 'Compare su fatture e contratti di noleggio.' },
    },
  },
}
