export const uploads = {
  title: 'Envois',
  unsent: 'Pas encore envoyé',
  view: 'Voir les envois',
  emptyHint: 'Tout a été envoyé.',
  explanation: 'Vos envois sont enregistrés sur cet appareil. Ils partent lorsque Rentlark est ouvert et en ligne.',
  queued: 'Enregistré sur cet appareil. L’envoi se fera automatiquement.',
  sent: {
    agreement: 'Contrat signé enregistré',
    document: 'Document envoyé',
    incident: 'Signalement envoyé',
    inspection: 'État des lieux envoyé',
  },
  refused: {
    agreement: 'Le contrat signé n’a pas pu être envoyé. Il est conservé dans Envois.',
    document: 'Votre document n’a pas pu être envoyé. Il est conservé dans Envois.',
    incident: 'Votre signalement n’a pas pu être envoyé. Il est conservé dans Envois.',
    inspection: 'Votre état des lieux n’a pas pu être envoyé. Il est conservé dans Envois.',
  },
  storageFailed: 'L’enregistrement sur votre appareil a échoué. Libérez de l’espace et réessayez.',
  waitingCount: { one: '{{count}} envoi en attente', other: '{{count}} envois en attente' },
  refusedCount: { one: '{{count}} envoi a échoué', other: '{{count}} envois ont échoué' },
  states: {
    refused: 'Non envoyé',
    sending: 'Envoi en cours',
    offline: 'En attente de connexion',
    waiting: 'En file d’attente',
  },
  failures: {
    image_missing: 'Une photo n’est plus sur cet appareil. Choisissez Modifier et ajoutez-la à nouveau.',
    not_found: 'L’élément associé n’existe plus, ou vous n’y avez plus accès.',
    payload_too_large:
      'Une photo est trop volumineuse pour le serveur. Choisissez Modifier et remplacez-la par un cadrage plus serré.',
    unsupported_media_type: 'Le serveur ne peut pas lire l’une des photos. Choisissez Modifier et remplacez-la.',
  },
  discard: 'Supprimer',
  discardTitle: 'Supprimer « {{label}} » ?',
  discardMessage: 'Cet élément n’a pas été envoyé et sera supprimé de cet appareil avec ses photos.',
  unreadable: {
    title: 'Envoi illisible',
    message:
      'Cette version de Rentlark ne peut pas le lire. Mettez l’application à jour, ou copiez son texte et saisissez-le à nouveau.',
  },
}
