export const home = {
  subtitle: 'I suoi noleggi con {{businessName}}',
  browse: 'Sfoglia e prenota',
  active: 'Prenotazioni in corso',
  upcoming: 'Prossime prenotazioni',
  upcomingHint: 'Nulla in programma. Guardi cosa è libero e invii una richiesta.',
  unpaid: 'Fatture da pagare',
  unpaidHint: 'Non ha nulla da pagare.',
  contact: 'Serve aiuto?',
  start: { today: 'Inizia oggi', inDays: { one: 'Inizia domani', other: 'Inizia tra {{count}} giorni' } },
  end: { today: 'Riconsegna oggi', inDays: { one: 'Riconsegna domani', other: 'Riconsegna tra {{count}} giorni' } },
}
