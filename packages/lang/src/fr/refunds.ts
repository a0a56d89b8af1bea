export const refunds = {
  title: 'Remboursements',
  refund: 'Rembourser',
  emptyHint: 'Les sommes remboursées à la suite d’un avoir apparaissent ici.',
  statuses: { pending: 'En cours', succeeded: 'Remboursé', cancelled: 'Annulé' },
  dueForManager: 'Le client a trop payé sur {{number}}.',
  dueForClient: '{{businessName}} vous doit cette somme sur {{number}}.',
  formTitle: 'Rembourser le paiement',
  formDescription: '{{clientName}} a payé {{amount}} le {{date}} ({{method}}).',
  cardHint: 'La somme est aussitôt recréditée sur la carte.',
  manualHint: 'Remboursez la somme vous-même, puis enregistrez-la ici.',
  referenceHint: 'Visible par le client.',
  saved: 'Remboursement enregistré',
  pendingTitle: 'Remboursement par carte de {{amount}} en cours',
  pendingMessage:
    'Le service de paiement par carte ne l’a pas encore confirmé. Rentlark continue d’essayer, sans jamais rembourser deux fois.',
  cancel: {
    label: 'Arrêter les tentatives',
    title: 'Arrêter ce remboursement par carte ?',
    message:
      'Vérifiez d’abord auprès de votre service de paiement qu’il n’a pas été versé. Vous pourrez ensuite rembourser autrement.',
    keep: 'Continuer d’essayer',
  },
}
