export const auth = {
  signIn: 'Anmelden',
  signedInAs: 'Angemeldet als {{email}}',
  tagline: 'Buchungen, Rechnungen und Nachweise für jede Art von Vermietung.',
  language: 'Sprache',
  or: 'oder',
  email: {
    label: 'E-Mail-Adresse',
    description: 'Ganz ohne Passwort. Neu hier? Mit der Anmeldung entsteht Ihr Konto.',
    submit: 'Code per E-Mail senden',
  },
  code: {
    title: 'Sehen Sie in Ihr Postfach',
    description: 'Geben Sie den {{length}}-stelligen Code ein, den wir an {{email}} gesendet haben.',
    label: 'Anmeldecode',
    incomplete: 'Geben Sie die {{length}} Ziffern aus der E-Mail ein.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
    changeEmail: 'Andere Adresse verwenden',
  },
  provider: {
    continue: 'Weiter mit {{providerName}}',
    inProgress: 'Sie werden angemeldet',
    failed: 'Sie sind nicht angemeldet',
    back: 'Zurück zur Anmeldung',
    errors: {
      cancelled: 'Die Anmeldung wurde abgebrochen.',
      expired: 'Diese Anmeldung ist abgelaufen oder wurde auf einem anderen Gerät begonnen. Bitte beginnen Sie erneut.',
      missing_email: 'Dieses Konto hat keine E-Mail-Adresse übermittelt. Melden Sie sich mit einem E-Mail-Code an.',
      provider_failed:
        'Der Anbieter konnte Sie nicht anmelden. Versuchen Sie es erneut oder nutzen Sie einen E-Mail-Code.',
    },
  },
  welcome: {
    title: 'Willkommen bei Rentlark',
    description: 'Wie möchten Sie beginnen?',
    createBusiness:
      'Sie vermieten selbst. Legen Sie Ihren Katalog an, laden Sie Kunden ein und nehmen Sie Buchungen an.',
    enterInvite: 'Eine Firma hat Sie eingeladen, als Kunde oder in ihr Team.',
  },
  business: {
    description: 'Sie werden Manager der Firma und können danach Ihr Team einladen.',
    name: 'Firmenname',
    currency: 'Währung',
    currencyHint: 'Lässt sich nicht mehr ändern, sobald Sie Preise eingegeben haben.',
    timeZone: 'Zeitzone',
    timeZoneHint: 'Bestimmt, welche Abholungen und Rückgaben heute fällig sind.',
    addon: 'Branchenpaket',
  },
  invite: {
    description: 'Den 8-stelligen Code finden Sie in der Einladung der Firma.',
    linkDescription: 'Der Code aus Ihrem Link ist bereits eingetragen. Nehmen Sie die Einladung an, um beizutreten.',
    signInFirst: 'Melden Sie sich an, um Ihre Einladung anzunehmen. Neu hier? Dabei entsteht Ihr Konto.',
    openInApp: 'In der Rentlark-App öffnen',
    label: 'Einladungscode',
    submit: 'Einladung annehmen',
  },
}
