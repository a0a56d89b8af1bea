export const integrations = {
  created: 'Erstellt am {{date}} von {{name}}',
  lastUsed: 'Zuletzt verwendet: {{date}}',
  neverUsed: 'Noch nie verwendet',
  revoke: 'Widerrufen',
  revokeTitle: '{{name}} widerrufen?',
  secretLost:
    'Die Verbindung wurde unterbrochen, daher kann {{name}} nicht angezeigt werden. Widerrufen Sie den Eintrag und erstellen Sie einen neuen.',
  keys: {
    description:
      'Geben Sie Ihrer Website oder einem anderen Programm Zugriff auf diese Firma. Ein Schlüssel wird ungültig, wenn der Manager ausscheidet, der ihn erstellt hat.',
    emptyHint: 'Noch hat kein Programm Zugriff.',
    create: 'Schlüssel erstellen',
    nameHint: 'Wofür der Schlüssel ist, etwa „Website“. Dieser Name erscheint im Änderungsprotokoll.',
    scope: 'Zugriff',
    scopes: { read: 'Nur lesen', write: 'Lesen und schreiben' },
    scopeDescriptions: {
      read: 'Sieht alle Daten, auch Kundendokumente. Ändert nichts.',
      write: 'Erstellt und ändert auch Daten. Kann keine Manager hinzufügen oder entfernen.',
    },
    suffix: 'Endet auf {{suffix}}',
    secretTitle: 'Kopieren Sie jetzt den Schlüssel für {{name}}',
    secretMessage: 'Er wird nur dieses eine Mal angezeigt. Bewahren Sie ihn so sicher auf wie ein Passwort.',
    secretLabel: 'API-Schlüssel',
    revokeMessage: 'Programme mit diesem Schlüssel verlieren sofort den Zugriff.',
    revoked: 'Schlüssel widerrufen',
    viewActivity: 'Änderungen ansehen',
  },
  feeds: {
    description:
      'Sehen Sie Buchungen in Google Kalender, Outlook oder Apple Kalender. Ein Abo enthält künftige Buchungen und die der letzten {{dayCount}} Tage, höchstens die {{eventCount}} zeitlich nächsten.',
    emptyHint: 'Erstellen Sie ein Abo für alle Buchungen oder für einen Artikel.',
    create: 'Abo erstellen',
    nameHint: 'Der Name des Kalenders in Ihrer Kalender-App.',
    itemHint: 'Leer lassen für die Buchungen aller Artikel.',
    allItems: 'Alle Buchungen',
    secretTitle: 'Fügen Sie {{name}} jetzt Ihrem Kalender hinzu',
    secretMessage:
      'Fügen Sie in Ihrer Kalender-App einen Kalender per URL hinzu und geben Sie diese Adresse an. Sie wird nur dieses eine Mal angezeigt. Wer sie kennt, sieht diese Buchungen samt Kundennamen.',
    secretLabel: 'Adresse des Abos',
    subscribe: 'In Kalender-App öffnen',
    revokeMessage: 'Kalender mit dieser Adresse werden nicht mehr aktualisiert.',
    revoked: 'Abo widerrufen',
  },
  reference: {
    title: 'Für Entwickler',
    description: 'Senden Sie den Schlüssel als Bearer-Token. Das OpenAPI-Dokument beschreibt jede Anfrage.',
    baseUrl: 'Adresse dieser Firma',
    openApi: 'OpenAPI-Dokument',
  },
  copyNamed: 'Kopieren: {{label}}',
  event: { pickup: 'Abholung: {{date}}', return: 'Rückgabe: {{date}}' },
}
