export const phone = {
  addOwn: 'Aggiungi una voce',
  choose: 'Scegli',
  dismiss: 'Chiudi',
  noAppForLink: 'Nessuna app su questo dispositivo può aprirlo.',
  server: {
    title: 'Il suo server',
    description: 'Inserisca l’indirizzo web a cui la sua azienda di noleggio usa Rentlark.',
    address: 'Indirizzo del server',
    hint: 'Ad esempio, rentals.example.com',
    invalid: 'Inserisca un indirizzo web, ad esempio rentals.example.com.',
    connect: 'Connetti',
    change: 'Cambia server: {{server}}',
    switchTitle: 'Connettersi a {{server}}?',
    switchMessage:
      'Questo link appartiene a un altro server Rentlark. Si connetta solo se conosce questo indirizzo e lo ritiene affidabile.',
  },
  signInForInvite: 'Acceda per accettare l’invito.',
  sort: { ascending: '{{label}}, crescente', descending: '{{label}}, decrescente' },
  step: 'Passaggio {{number}} di {{total}}: {{name}}',
}
