export const itemRecords = {
  current: { manager: 'Réservation en cours', client: 'Votre réservation en cours' },
  next: 'Prochaines réservations',
  noneNext: 'Aucune réservation à venir.',
  past: 'Réservations passées',
  swappedOut: 'Remplacé par un autre bien',
  readings: 'Relevés du compteur',
}
