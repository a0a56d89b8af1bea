export const home = {
  subtitle: 'Ihre Mieten bei {{businessName}}',
  browse: 'Stöbern und buchen',
  active: 'Laufende Buchungen',
  upcoming: 'Anstehende Buchungen',
  upcomingHint: 'Es steht nichts an. Sehen Sie nach, was frei ist, und senden Sie eine Anfrage.',
  unpaid: 'Offene Rechnungen',
  unpaidHint: 'Es ist nichts zu zahlen.',
  contact: 'Brauchen Sie Hilfe?',
  start: { today: 'Beginnt heute', inDays: { one: 'Beginnt morgen', other: 'Beginnt in {{count}} Tagen' } },
  end: { today: 'Rückgabe heute', inDays: { one: 'Rückgabe morgen', other: 'Rückgabe in {{count}} Tagen' } },
}
