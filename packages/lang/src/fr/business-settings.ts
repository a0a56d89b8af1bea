export const businessSettings = {
  details: {
    title: 'Informations',
    summary: 'Nom, coordonnées, fuseau horaire et devise',
    description: 'Vos clients voient votre nom et vos coordonnées sur les factures et dans les e-mails.',
    emailHint: 'Les réponses aux invitations et aux notifications arrivent à cette adresse.',
  },
  addon: {
    title: 'Module et contrôles',
    summary: 'Métier, documents requis et liste de contrôle',
    description: 'Le module définit les champs de vos biens et suggère des documents et une liste de contrôle.',
    requiredDocuments: 'Documents requis',
    requiredDocumentsHint:
      'Chaque client doit les fournir avant sa prochaine réservation. Choisissez-en un ou saisissez le vôtre.',
    checklist: 'Liste de contrôle des états des lieux',
    checklistHint: 'Chaque point est noté OK, Anomalie ou S.O. Les états des lieux passés ne changent pas.',
  },
  terms: {
    title: 'Conditions',
    summary: 'Ce que les clients acceptent à l’inscription',
    description: 'Les clients les acceptent à l’inscription. Chaque modification crée une nouvelle version.',
    label: 'Conditions de location',
    versionHint: 'Version {{version}}',
    defaultHint:
      'Version {{version}}. Ce texte standard s’affiche dans la langue de chaque client tant que vous ne le modifiez pas.',
    publishTitle: 'Publier la version {{version}} ?',
    publishMessage:
      'Vos clients seront invités à accepter les nouvelles conditions. Celles déjà acceptées restent archivées.',
    publish: 'Publier',
  },
  invoicing: {
    title: 'Facturation',
    summary: 'Coordonnées bancaires, délai de paiement et numérotation',
    description: 'La façon dont vos clients vous paient et les valeurs par défaut des nouvelles factures.',
    transferInstructions: 'Instructions de virement',
    transferInstructionsHint: 'Titulaire, numéro de compte et banque. Les clients les voient au moment de payer.',
    paymentTerm: 'Délai de paiement',
    paymentTermHint: 'Avec 0, la facture est exigible le jour de son émission.',
    days: 'jours',
    prefix: 'Préfixe des numéros de facture',
    prefixHint: 'Exemple de numéro : {{example}}.',
  },
  tax: {
    title: 'Taxes',
    summary: 'Taux de taxe et prix HT ou TTC',
    description: 'Ces réglages valent pour les nouvelles réservations. Les autres conservent leur taxe.',
  },
  seasons: {
    title: 'Saisons',
    summary: 'Tarifs majorés ou réduits à certaines dates',
    description:
      'Une saison ajuste le prix du bien pour chaque nouvelle location ou période de facturation qui y commence.',
  },
  team: {
    title: 'Équipe',
    summary: 'Inviter et retirer des gestionnaires',
    description: 'Chaque gestionnaire peut tout voir et tout modifier dans cette entreprise.',
    managers: 'Gestionnaires',
    you: 'Vous',
    removeTitle: 'Retirer {{name}} de l’équipe ?',
    removeMessage: 'Cette personne perd aussitôt son accès, et ses invitations en attente sont révoquées.',
    removed: 'Gestionnaire retiré',
    leave: 'Quitter',
    leaveTitle: 'Quitter {{name}} ?',
    leaveMessage:
      'Vous perdez aussitôt votre accès, et vos invitations en attente sont révoquées. Pour revenir, il vous faudra une nouvelle invitation.',
  },
  calendar: {
    title: 'Flux de calendrier',
    summary: 'Les réservations dans votre agenda',
    description:
      'Retrouvez les réservations dans Google Agenda, Outlook ou Calendrier Apple. Un flux contient les réservations à venir et celles des {{dayCount}} derniers jours, dans la limite des {{eventCount}} plus proches d’aujourd’hui.',
  },
  api: {
    title: 'Clés API',
    summary: 'Accès pour votre site web et d’autres logiciels',
    description:
      'Permettez à votre site web ou à un autre logiciel d’accéder à cette entreprise. Une clé cesse de fonctionner au départ du gestionnaire qui l’a créée.',
  },
  audit: {
    title: 'Journal d’audit',
    summary: 'Qui a modifié quoi, et quand',
    description: 'Qui a modifié quoi, et quand. Recherchez une fiche par son nom ou son numéro.',
  },
}
