export const phone = {
  addOwn: 'Ajouter le vôtre',
  choose: 'Choisir',
  dismiss: 'Fermer',
  noAppForLink: 'Aucune application de cet appareil ne peut l’ouvrir.',
  server: {
    title: 'Votre serveur',
    description: 'Saisissez l’adresse web à laquelle votre loueur héberge Rentlark.',
    address: 'Adresse du serveur',
    hint: 'Par exemple, location.example.com',
    invalid: 'Saisissez une adresse web, par exemple location.example.com.',
    connect: 'Se connecter',
    change: 'Changer de serveur : {{server}}',
    switchTitle: 'Se connecter à {{server}} ?',
    switchMessage:
      'Ce lien appartient à un autre serveur Rentlark. Ne vous connectez que si vous connaissez cette adresse et lui faites confiance.',
  },
  signInForInvite: 'Connectez-vous pour accepter votre invitation.',
  sort: { ascending: '{{label}}, ordre croissant', descending: '{{label}}, ordre décroissant' },
  step: 'Étape {{number}} sur {{total}} : {{name}}',
}
