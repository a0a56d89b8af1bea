export const services = {
  add: 'Leistung hinzufügen',
  edit: 'Leistung bearbeiten',
  emptyHint: 'Bieten Sie Extras wie Lieferung, Versicherung oder Reinigung an.',
  price: 'Preis',
  per: 'Abrechnung',
  units: { booking: 'Pro Buchung', day: 'Pro Tag' },
  saved: 'Leistung gespeichert',
  deleteTitle: '{{name}} löschen?',
  deleteMessage: 'Die Leistung ist dann nicht mehr buchbar. In bestehenden Buchungen bleibt sie erhalten.',
  deleted: 'Leistung gelöscht',
}
