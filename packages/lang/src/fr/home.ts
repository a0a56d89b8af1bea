export const home = {
  subtitle: 'Vos locations chez {{businessName}}',
  browse: 'Parcourir et réserver',
  active: 'Réservations en cours',
  upcoming: 'Réservations à venir',
  upcomingHint: 'Rien de prévu. Consultez les disponibilités et envoyez une demande.',
  unpaid: 'Factures impayées',
  unpaidHint: 'Vous n’avez rien à payer.',
  contact: 'Besoin d’aide ?',
  start: { today: 'Commence aujourd’hui', inDays: { one: 'Commence demain', other: 'Commence dans {{count}} jours' } },
  end: { today: 'À rendre aujourd’hui', inDays: { one: 'À rendre demain', other: 'À rendre dans {{count}} jours' } },
}
