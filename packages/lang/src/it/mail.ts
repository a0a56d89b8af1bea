export const mail = {
  emailCode: {
    subject: 'Il suo codice di accesso a Rentlark',
    body: 'Inserisca questo codice per accedere. È valido per {{minutes}} minuti.',
    footer: 'Se non ha richiesto un codice, può ignorare questa email. Non comunichi mai il codice a nessuno.',
  },
}
