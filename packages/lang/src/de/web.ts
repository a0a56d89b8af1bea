export const web = {
  skipToContent: 'Zum Inhalt springen',
  moreActionsFor: 'Weitere Aktionen für {{name}}',
  showOptions: 'Auswahl anzeigen',
  hideOptions: 'Auswahl ausblenden',
  noSelection: 'Keine Auswahl',
  resetFilters: 'Zurücksetzen',
  sort: { ascending: '{{label}}, aufsteigend', descending: '{{label}}, absteigend' },
  paging: {
    range: 'Zeilen {{first}} bis {{last}}',
    previous: 'Vorherige Seite',
    next: 'Nächste Seite',
    failed: 'Laden fehlgeschlagen. Versuchen Sie es erneut.',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    hint: 'Diese Seite gibt es nicht, oder sie steht Ihnen nicht zur Verfügung.',
    action: 'Zur Startseite',
  },
  error: {
    title: 'Diese Seite kann nicht angezeigt werden',
    unexpected: 'Etwas ist schiefgelaufen. Meist hilft es, die Seite neu zu laden.',
    outdated: 'Rentlark wurde möglicherweise aktualisiert. Laden Sie die Seite neu.',
    offline: 'Sie ist noch nicht auf diesem Gerät gespeichert. Laden Sie neu, sobald Sie wieder online sind.',
    reload: 'Neu laden',
  },
}
