export const onboarding = {
  title: 'Inscription',
  steps: { profile: 'Profil', documents: 'Documents', terms: 'Conditions' },
  profile: {
    title: 'Vos informations',
    description: '{{businessName}} a besoin de ces informations avant votre première location.',
    legalNameHint: 'Tel qu’il figure sur votre pièce d’identité.',
  },
  documents: {
    title: 'Vos documents',
    description: 'Prenez chaque document en photo. Ils ne sont visibles que par vous et par {{businessName}}.',
  },
  terms: {
    title: 'Conditions de location',
    description: 'Veuillez lire les conditions de {{businessName}}.',
    acceptance: 'J’ai lu et j’accepte les conditions',
    acceptanceRequired: 'Acceptez les conditions pour continuer.',
    submit: 'Envoyer pour vérification',
    accept: 'Accepter les conditions',
    accepted: 'Conditions acceptées',
  },
  defaultTerms:
    'Je certifie que mes informations et mes documents sont exacts.\n\nJe m’engage à prendre soin des biens loués, à les rendre à temps et à signaler immédiatement tout dommage ou accident.\n\nJe m’engage à payer le prix convenu au plus tard à l’échéance.\n\n{{businessName}} peut conserver mes informations et mes documents afin de gérer mes locations.',
  browse: 'Voir le catalogue',
  notices: {
    unfinished: {
      title: 'Terminez votre inscription',
      line: '{{businessName}} a besoin de quelques informations avant que vous puissiez réserver. Cela ne prend que quelques minutes.',
      action: 'Terminer l’inscription',
    },
    submitted: {
      title: 'Envoyée pour vérification',
      line: '{{businessName}} vérifie vos informations. Le résultat vous sera notifié.',
      action: 'Voir l’inscription',
    },
    rejected: {
      title: 'Votre inscription doit être corrigée',
      line: 'Corrigez vos informations ou vos documents, puis renvoyez-les.',
      action: 'Corriger et renvoyer',
    },
    termsChanged: {
      title: 'Nouvelles conditions à accepter',
      line: 'Veuillez lire et accepter les conditions actuelles de {{businessName}}.',
      action: 'Lire les conditions',
    },
    approved: { title: 'Votre inscription est validée', line: '{{businessName}} a validé votre inscription.' },
  },
}
