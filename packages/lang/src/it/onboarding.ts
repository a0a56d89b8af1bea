export const onboarding = {
  title: 'Registrazione',
  steps: { profile: 'Profilo', documents: 'Documenti', terms: 'Condizioni' },
  profile: {
    title: 'I suoi dati',
    description: '{{businessName}} ha bisogno di questi dati prima del suo primo noleggio.',
    legalNameHint: 'Come sul suo documento d’identità.',
  },
  documents: {
    title: 'I suoi documenti',
    description: 'Fotografi ogni documento. Potete vederli solo lei e {{businessName}}.',
  },
  terms: {
    title: 'Condizioni di noleggio',
    description: 'La preghiamo di leggere le condizioni di {{businessName}}.',
    acceptance: 'Ho letto e accetto le condizioni',
    acceptanceRequired: 'Accetti le condizioni per continuare.',
    submit: 'Invia per la verifica',
    accept: 'Accetta le condizioni',
    accepted: 'Condizioni accettate',
  },
  defaultTerms:
    'Confermo che i miei dati e documenti sono corretti.\n\nTratterò con cura ciò che noleggio, lo riconsegnerò puntualmente e segnalerò subito qualsiasi danno o incidente.\n\nPagherò il prezzo concordato entro la scadenza.\n\n{{businessName}} può conservare i miei dati e documenti per gestire i miei noleggi.',
  browse: 'Sfoglia il catalogo',
  notices: {
    unfinished: {
      title: 'Completi la registrazione',
      line: '{{businessName}} ha bisogno di alcuni dati prima che lei possa prenotare. Bastano pochi minuti.',
      action: 'Completa registrazione',
    },
    submitted: {
      title: 'Inviata per la verifica',
      line: '{{businessName}} sta verificando i suoi dati. Riceverà una notifica con l’esito.',
      action: 'Vedi registrazione',
    },
    rejected: {
      title: 'La sua registrazione richiede modifiche',
      line: 'Corregga i dati o i documenti, poi li invii di nuovo.',
      action: 'Correggi e invia di nuovo',
    },
    termsChanged: {
      title: 'Nuove condizioni da accettare',
      line: 'La preghiamo di leggere e accettare le condizioni attuali di {{businessName}}.',
      action: 'Leggi le condizioni',
    },
    approved: { title: 'Ha ottenuto l’approvazione', line: '{{businessName}} ha approvato la sua registrazione.' },
  },
}
