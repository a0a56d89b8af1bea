export const deposits = {
  title: 'Caution',
  held: 'Caution détenue',
  heldAmount: '{{amount}} en dépôt',
  settled: 'Plus aucune caution n’est détenue',
  emptyHint: 'La caution de {{amount}} n’a pas encore été encaissée.',
  cardTerminal: 'Terminal de paiement',
  kinds: {
    collect: 'Encaissée',
    apply: 'Imputée sur {{number}}',
    refund: 'Remboursée',
    reversal: 'Reversée depuis {{number}}',
  },
  collect: {
    label: 'Encaisser',
    title: 'Encaisser la caution',
    description:
      'Enregistrez la somme reçue. Elle reste distincte des factures jusqu’à son imputation ou son remboursement.',
    done: 'Caution encaissée',
  },
  apply: {
    label: 'Imputer',
    title: 'Imputer la caution',
    description: 'Réglez une facture avec la caution de {{held}} que vous détenez.',
    invoiceOption: '{{number}} · {{amount}} à payer',
    done: 'Caution imputée',
  },
  refund: {
    label: 'Rembourser',
    title: 'Rembourser la caution',
    description: 'Vous détenez {{held}}. Remboursez la somme, puis enregistrez-la ici.',
    stillOwed: 'Le client doit encore {{amount}} sur cette réservation.',
    done: 'Caution remboursée',
  },
}
