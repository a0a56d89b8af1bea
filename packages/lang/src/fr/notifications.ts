export const notifications = {
  emptyHint:
    'Les nouvelles concernant vos réservations, documents et factures apparaissent ici, ainsi que les rappels d’expiration.',
  notification: 'Notification',
  recent: 'Notifications récentes',
  unread: 'Nouveau',
  dueDate: 'échéance le {{date}}',
  reason: 'Motif : {{reason}}',
  reply: 'Réponse : {{reason}}',
  footer: {
    withAccount:
      'Envoyé pour le compte de {{businessName}}. Vous pouvez désactiver ces e-mails dans les paramètres de Rentlark.',
    withoutAccount:
      'Envoyé pour le compte de {{businessName}}. Pour toute question, veuillez contacter directement cette entreprise.',
  },
  links: {
    booking: 'Ouvrir la réservation',
    change: 'Ouvrir la réservation',
    credit: 'Ouvrir l’avoir',
    document: 'Ouvrir le document',
    incident: 'Ouvrir le signalement',
    inspection: 'Ouvrir l’état des lieux',
    invoice: 'Ouvrir la facture',
    onboarding: 'Ouvrir l’inscription',
    payment: 'Ouvrir la facture',
    reminder: 'Faire l’état des lieux',
  },
  types: {
    booking_requested: {
      title: 'Réservation n° {{bookingNumber}} demandée',
      message: 'Cette réservation est en attente de confirmation. Rien n’est encore réservé.',
    },
    booking_confirmed: {
      title: 'Réservation n° {{bookingNumber}} confirmée',
      message: 'Votre réservation est confirmée et les dates sont retenues pour vous.',
    },
    booking_changed: {
      title: 'Réservation n° {{bookingNumber}} modifiée',
      message: 'Cette réservation a été modifiée. En voici les détails à jour.',
    },
    booking_cancelled: {
      title: 'Réservation n° {{bookingNumber}} annulée',
      message: 'Cette réservation a été annulée.',
    },
    booking_renewal_conflict: {
      title: 'La réservation n° {{bookingNumber}} n’a pas pu être reconduite',
      message:
        'Un bien n’est pas libre pour la prochaine période. La réservation sera reconduite automatiquement dès qu’il le sera.',
    },
    booking_renewal_ineligible: {
      title: 'La réservation n° {{bookingNumber}} n’a pas pu être reconduite',
      message:
        'La validation du client ou un document requis manque ou a expiré. La réservation sera reconduite automatiquement après régularisation.',
    },
    booking_renewal_limit: {
      title: 'La réservation n° {{bookingNumber}} n’a pas pu être reconduite',
      message:
        'La réservation a atteint la limite de 10 ans ou le total maximal. Créez-en une nouvelle pour continuer.',
    },
    booking_signed: {
      title: 'Contrat de location de la réservation n° {{bookingNumber}}',
      message: 'Vous trouverez ci-joint votre contrat de location signé. Veuillez le conserver.',
    },
    change_requested: {
      title: 'Modification demandée pour la réservation n° {{bookingNumber}}',
      message: 'Un client a demandé une modification. Elle ne s’applique qu’après votre validation.',
    },
    change_approved: {
      title: 'Modification de la réservation n° {{bookingNumber}} validée',
      message: 'La modification demandée a été effectuée.',
    },
    change_rejected: {
      title: 'Modification de la réservation n° {{bookingNumber}} refusée',
      message: 'La modification demandée n’est pas possible. Votre réservation reste inchangée.',
    },
    onboarding_submitted: {
      title: 'Inscription à vérifier',
      message: 'Un client a terminé son inscription et attend votre validation.',
    },
    onboarding_approved: { title: 'Inscription validée', message: 'Vos informations ont été vérifiées et validées.' },
    onboarding_rejected: {
      title: 'Inscription à corriger',
      message: 'Votre inscription n’a pas pu être validée. Veuillez la corriger et la renvoyer.',
    },
    document_submitted: {
      title: 'Document à vérifier : {{documentType}}',
      message: 'Un client a envoyé un document qui attend votre vérification.',
    },
    document_approved: {
      title: 'Document validé : {{documentType}}',
      message: 'Votre document a été vérifié et validé.',
    },
    document_rejected: {
      title: 'Document refusé : {{documentType}}',
      message: 'Votre document n’a pas pu être accepté. Veuillez le fournir à nouveau.',
    },
    document_expiring: {
      title: '{{documentType}} : expire le {{expiry}}',
      message: 'Votre document expire bientôt. Veuillez en fournir un nouveau à temps.',
    },
    document_expired: {
      title: '{{documentType}} : a expiré le {{expiry}}',
      message: 'Votre document a expiré. Veuillez en fournir un nouveau.',
    },
    invoice_issued: { title: 'Facture {{invoiceNumber}} émise', message: 'Vous avez une nouvelle facture.' },
    payment_reported: {
      title: 'Virement signalé pour la facture {{invoiceNumber}}',
      message: 'Un client indique avoir payé. Confirmez le paiement à réception des fonds.',
    },
    payment_received: {
      title: 'Paiement reçu pour la facture {{invoiceNumber}}',
      message: 'Ce paiement a bien été reçu.',
    },
    payment_rejected: {
      title: 'Paiement de la facture {{invoiceNumber}} non confirmé',
      message: 'Le paiement que vous avez signalé n’a pas pu être confirmé.',
    },
    invoice_overdue: {
      title: 'Rappel : la facture {{invoiceNumber}} est en retard',
      message: 'Ce montant reste à régler. Si vous avez payé ces derniers jours, veuillez ignorer ce rappel.',
    },
    credit_issued: {
      title: 'Avoir {{invoiceNumber}} émis',
      message: 'Ce montant a été déduit de vos factures. Tout trop-perçu doit vous être remboursé.',
    },
    payment_refunded: {
      title: 'Remboursement pour la facture {{invoiceNumber}}',
      message: 'Ce montant a été remboursé. Par carte ou par virement, il peut mettre quelques jours à vous parvenir.',
    },
    payment_reversed: {
      title: 'Paiement de la facture {{invoiceNumber}} contrepassé',
      message: 'Ce paiement a été retiré de votre facture, et son reçu n’est plus valable.',
    },
    inspection_issue: {
      title: 'Anomalie lors d’un état des lieux',
      message: 'Au moins un point de cet état des lieux présente une anomalie.',
    },
    reminder_inspection: {
      title: 'État des lieux à faire pour la réservation n° {{bookingNumber}}',
      message:
        'C’est le moment de l’état des lieux périodique de votre location. Veuillez remplir la liste de contrôle et envoyer votre rapport.',
    },
    incident_reported: { title: 'Incident signalé', message: 'Un dommage ou un accident a été signalé.' },
    incident_replied: { title: 'Réponse à votre signalement', message: 'Votre signalement a reçu une réponse.' },
    incident_closed: { title: 'Incident clos', message: 'Le signalement a été examiné et clos.' },
    invoice_voided: {
      title: 'Facture {{invoiceNumber}} annulée',
      message: 'Cette facture n’est plus valable. Merci de ne pas la régler.',
    },
    booking_deposit_collected: {
      title: 'Caution reçue pour la réservation n° {{bookingNumber}}',
      message:
        'Ce montant est conservé à titre de caution. Ce qui ne sert pas à régler vos factures vous est restitué.',
    },
    booking_deposit_refunded: {
      title: 'Caution restituée pour la réservation n° {{bookingNumber}}',
      message:
        'Ce montant de votre caution a été restitué. Par carte ou par virement, il peut mettre quelques jours à arriver.',
    },
  },
}
