export const phone = {
  addOwn: 'Eigener Eintrag',
  choose: 'Auswählen',
  dismiss: 'Ausblenden',
  noAppForLink: 'Keine App auf diesem Gerät kann das öffnen.',
  server: {
    title: 'Ihr Server',
    description: 'Geben Sie die Webadresse ein, unter der Ihre Vermietung Rentlark betreibt.',
    address: 'Serveradresse',
    hint: 'Zum Beispiel vermietung.example.com',
    invalid: 'Geben Sie eine Webadresse ein, etwa vermietung.example.com.',
    connect: 'Verbinden',
    change: 'Server wechseln: {{server}}',
    switchTitle: 'Mit {{server}} verbinden?',
    switchMessage:
      'Dieser Link gehört zu einem anderen Rentlark-Server. Verbinden Sie sich nur, wenn Sie die Adresse kennen und ihr vertrauen.',
  },
  signInForInvite: 'Melden Sie sich an, um Ihre Einladung anzunehmen.',
  sort: { ascending: '{{label}}, aufsteigend', descending: '{{label}}, absteigend' },
  step: 'Schritt {{number}} von {{total}}: {{name}}',
}
