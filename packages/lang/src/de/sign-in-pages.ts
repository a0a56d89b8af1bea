export const signInPages = {
  confirmation: {
    title: 'In der Rentlark-App anmelden?',
    account: 'Die App auf diesem Gerät erhält Zugriff auf dieses Konto:',
    warning: 'Fahren Sie nur fort, wenn Sie die Anmeldung gerade in der Rentlark-App begonnen haben.',
    confirm: 'Weiter zur App',
  },
  expired: {
    title: 'Diese Anmeldung ist abgelaufen',
    message:
      'Sie wurde bereits verwendet oder hat zu lange gedauert. Wenn Sie die App nutzen, schließen Sie diese Seite und beginnen Sie dort erneut.',
    restart: 'Erneut anmelden',
  },
}
