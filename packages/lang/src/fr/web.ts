export const web = {
  skipToContent: 'Aller au contenu',
  moreActionsFor: 'Plus d’actions pour {{name}}',
  showOptions: 'Afficher les options',
  hideOptions: 'Masquer les options',
  noSelection: 'Aucune sélection',
  resetFilters: 'Réinitialiser',
  sort: { ascending: '{{label}}, ordre croissant', descending: '{{label}}, ordre décroissant' },
  paging: {
    range: 'Lignes {{first}} à {{last}}',
    previous: 'Page précédente',
    next: 'Page suivante',
    failed: 'Impossible de charger la suite. Réessayez.',
  },
  notFound: {
    title: 'Page introuvable',
    hint: 'Cette page n’existe pas ou ne vous est pas accessible.',
    action: 'Aller à l’accueil',
  },
  error: {
    title: 'Impossible d’afficher cette page',
    unexpected: 'Une erreur s’est produite. Recharger la page suffit généralement.',
    outdated: 'Rentlark a peut-être été mis à jour. Rechargez pour obtenir la dernière version.',
    offline: 'Elle n’est pas encore enregistrée sur cet appareil. Rechargez-la une fois en ligne.',
    reload: 'Recharger',
  },
}
