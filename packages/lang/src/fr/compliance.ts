export const compliance = {
  emptyHint: 'Aucun document ne manque, n’a expiré ni n’expire dans les {{count}} prochains jours.',
  daysAgo: { one: 'Hier', other: 'Il y a {{count}} jours' },
  daysLeft: { one: 'Demain', other: 'Dans {{count}} jours' },
  today: 'Aujourd’hui',
  allDocuments: 'Tous les documents',
}
