export const businessSettings = {
  details: {
    title: 'Stammdaten',
    summary: 'Name, Kontakt, Zeitzone und Währung',
    description: 'Kunden sehen Ihren Namen und Ihre Kontaktdaten auf Rechnungen und in E-Mails.',
    emailHint: 'Antworten auf Einladungen und Benachrichtigungen gehen an diese Adresse.',
  },
  addon: {
    title: 'Branche und Prüfungen',
    summary: 'Branche, Pflichtdokumente und Checkliste',
    description: 'Die Branche bestimmt die Felder Ihrer Mietobjekte und schlägt Dokumente und eine Checkliste vor.',
    requiredDocuments: 'Pflichtdokumente',
    requiredDocumentsHint:
      'Jeder Kunde braucht sie vor seiner nächsten Buchung. Wählen Sie aus, oder geben Sie eigene ein.',
    checklist: 'Checkliste für Inspektionen',
    checklistHint: 'Jeder Punkt wird einzeln bewertet. Frühere Inspektionen ändern sich nicht.',
  },
  terms: {
    title: 'Mietbedingungen',
    summary: 'Was Kunden bei der Registrierung akzeptieren',
    description: 'Kunden akzeptieren sie bei der Registrierung. Jede Änderung wird zu einer neuen Version.',
    label: 'Text der Mietbedingungen',
    versionHint: 'Version {{version}}',
    defaultHint:
      'Version {{version}}. Dies ist der Standardtext. Bis Sie ihn ändern, erscheint er in der Sprache des Kunden.',
    publishTitle: 'Version {{version}} veröffentlichen?',
    publishMessage:
      'Ihre Kunden werden gebeten, die neuen Bedingungen zu akzeptieren. Frühere Zustimmungen bleiben gespeichert.',
    publish: 'Veröffentlichen',
  },
  invoicing: {
    title: 'Abrechnung',
    summary: 'Bankverbindung, Zahlungsziel und Nummern',
    description: 'Wie Kunden Sie bezahlen, und die Vorgaben für neue Rechnungen.',
    transferInstructions: 'Angaben zur Überweisung',
    transferInstructionsHint: 'Kontoinhaber, IBAN und Bank. Kunden sehen diese Angaben beim Bezahlen.',
    paymentTerm: 'Zahlungsziel',
    paymentTermHint: 'Bei 0 ist eine Rechnung am Tag der Ausstellung fällig.',
    days: 'Tage',
    prefix: 'Präfix der Rechnungsnummer',
    prefixHint: 'Nummern sehen so aus: {{example}}.',
  },
  tax: {
    title: 'Steuer',
    summary: 'Steuersätze, Brutto- oder Nettopreise',
    description: 'Dies gilt für neue Buchungen. Bestehende behalten ihre Steuer.',
  },
  seasons: {
    title: 'Saisons',
    summary: 'Höhere oder niedrigere Preise an bestimmten Tagen',
    description: 'Eine Saison ändert den Mietpreis neuer Buchungen und Abrechnungszeiträume, die in ihr beginnen.',
  },
  team: {
    title: 'Team',
    summary: 'Manager einladen und entfernen',
    description: 'Alle Manager können in dieser Firma alles sehen und ändern.',
    managers: 'Manager',
    you: 'Sie',
    removeTitle: '{{name}} aus dem Team entfernen?',
    removeMessage: 'Der Zugang endet sofort, und die offenen Einladungen dieser Person werden widerrufen.',
    removed: 'Manager entfernt',
    leave: 'Verlassen',
    leaveTitle: '{{name}} verlassen?',
    leaveMessage:
      'Ihr Zugang endet sofort, und Ihre offenen Einladungen werden widerrufen. Für eine Rückkehr brauchen Sie eine neue Einladung.',
  },
  calendar: {
    title: 'Kalender-Abos',
    summary: 'Buchungen in Ihrer Kalender-App',
    description:
      'Sehen Sie Buchungen in Google Kalender, Outlook oder Apple Kalender. Ein Abo enthält künftige Buchungen und die der letzten {{dayCount}} Tage, höchstens die {{eventCount}} zeitlich nächsten.',
  },
  api: {
    title: 'API-Schlüssel',
    summary: 'Zugriff für Ihre Website und andere Programme',
    description:
      'Geben Sie Ihrer Website oder einem anderen Programm Zugriff auf diese Firma. Ein Schlüssel wird ungültig, wenn der Manager ausscheidet, der ihn erstellt hat.',
  },
  audit: {
    title: 'Änderungsprotokoll',
    summary: 'Wer wann was geändert hat',
    description: 'Wer hat wann was geändert? Suchen Sie nach dem Namen oder der Nummer eines Eintrags.',
  },
}
