export const settings = {
  profile: 'Profil',
  phoneHint: 'Les entreprises dont vous faites partie peuvent voir ce numéro.',
  profileSaved: 'Profil enregistré',
  preferences: 'Préférences',
  emailNotifications: 'Notifications par e-mail',
  emailNotificationsHint: 'Réservations, factures, documents et rappels d’expiration.',
  businesses: 'Vos entreprises',
  activeBusiness: 'Actuelle',
  account: 'Compte',
  signOut: {
    label: 'Se déconnecter',
    unsentTitle: {
      one: 'Se déconnecter avec {{count}} envoi en attente ?',
      other: 'Se déconnecter avec {{count}} envois en attente ?',
    },
    unsentMessage:
      'Les rapports et documents non envoyés restent sur cet appareil et partiront à votre prochaine connexion ici.',
  },
  deletion: {
    label: 'Supprimer le compte',
    hint: 'Vous pourrez supprimer votre compte une fois vos réservations, factures et incidents réglés.',
    title: 'Supprimer votre compte ?',
    description:
      'Votre accès, votre profil et vos documents sont supprimés de toutes les entreprises, et vos demandes de réservation sont annulées. L’entreprise conserve les factures émises. Cette action est irréversible.',
    instruction: 'Saisissez {{email}} pour confirmer.',
    done: 'Votre compte a été supprimé',
  },
}
