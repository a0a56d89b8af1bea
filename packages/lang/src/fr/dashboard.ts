export const dashboard = {
  today: 'Aujourd’hui, {{date}}',
  counts: {
    pickupCount: 'Retraits du jour',
    returnCount: 'Retours du jour',
    overdueInvoiceCount: 'Factures en retard',
    pendingDocumentCount: 'Documents à vérifier',
    openIncidentCount: 'Incidents ouverts',
    requestCount: 'Demandes de réservation',
    pendingChangeCount: 'Demandes de modification',
    submittedOnboardingCount: 'Clients à valider',
    dueRequirementCount: 'Certificats et entretiens à échéance',
    pendingTransferCount: 'Virements à vérifier',
    overdueInspectionCount: 'États des lieux en retard',
    unbilledBookingCount: 'Réservations terminées à facturer',
    unsettledDepositCount: 'Cautions à solder',
    refundDueCount: 'Remboursements dus',
  },
  review: { title: 'À traiter', emptyHint: 'Rien à traiter. Les demandes des clients apparaissent ici.' },
  pickup: {
    title: 'Retraits',
    emptyHint: 'Aucun retrait prévu. Une réservation confirmée apparaît ici à sa date de début.',
  },
  return: {
    title: 'Retours',
    emptyHint: 'Aucun retour prévu. Une réservation en cours apparaît ici à sa date de fin.',
  },
  setup: {
    title: 'Configurez votre entreprise',
    progress: 'Étapes terminées : {{doneCount}} sur {{stepCount}}',
    steps: {
      hasItem: { label: 'Ajoutez votre premier bien', hint: 'Ce que vous louez, et son tarif journalier.' },
      hasClient: {
        label: 'Invitez votre premier client',
        hint: 'Il fournit lui-même ses informations et ses documents.',
      },
      hasTransferInstructions: {
        label: 'Ajoutez vos coordonnées bancaires',
        hint: 'Les clients les voient lorsqu’ils paient par virement.',
      },
      hasBooking: {
        label: 'Créez votre première réservation',
        hint: 'Choisissez un bien et des dates. Vous pouvez ajouter le client au passage.',
      },
      hasAddress: { label: 'Ajoutez votre adresse', hint: 'Elle figure sur les factures et les contrats de location.' },
    },
  },
}
