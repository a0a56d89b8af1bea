export const services = {
  add: 'Ajouter un service',
  edit: 'Modifier le service',
  emptyHint: 'Proposez des options comme la livraison, l’assurance ou le nettoyage.',
  price: 'Prix',
  per: 'Facturation',
  units: { booking: 'Par réservation', day: 'Par jour' },
  saved: 'Service enregistré',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage: 'Ce service ne pourra plus être réservé. Les réservations qui l’incluent déjà le conservent.',
  deleted: 'Service supprimé',
}
