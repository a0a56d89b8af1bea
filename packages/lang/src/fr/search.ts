export const search = {
  label: 'Rechercher partout',
  placeholder: 'Nom, numéro, téléphone ou immatriculation',
  hint: 'Trouvez une réservation, un client, un bien ou une facture.',
  noResults: 'Aucun résultat pour « {{search}} ». Vérifiez l’orthographe ou raccourcissez la recherche.',
  resultCount: { one: '{{count}} résultat', other: '{{count}} résultats' },
  viewAll: {
    clients: 'Voir tous les clients trouvés',
    items: 'Voir tous les biens trouvés',
    bookings: 'Voir toutes les réservations trouvées',
    invoices: 'Voir toutes les factures trouvées',
  },
  keys: { control: 'Ctrl', move: 'Naviguer', open: 'Ouvrir' },
}
