export const auth = {
  signIn: 'Se connecter',
  signedInAs: 'Compte connecté : {{email}}',
  tagline: 'Réservations, factures et documents pour tous les types de location.',
  language: 'Langue',
  or: 'ou',
  email: {
    label: 'Adresse e-mail',
    description: 'Aucun mot de passe requis. Première visite ? La connexion crée votre compte.',
    submit: 'Recevoir un code',
  },
  code: {
    title: 'Consultez vos e-mails',
    description: 'Saisissez le code à {{length}} chiffres envoyé à {{email}}.',
    label: 'Code de connexion',
    incomplete: 'Saisissez les {{length}} chiffres reçus par e-mail.',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code vous a été envoyé',
    changeEmail: 'Utiliser une autre adresse',
  },
  provider: {
    continue: 'Continuer avec {{providerName}}',
    inProgress: 'Connexion en cours',
    failed: 'La connexion a échoué',
    back: 'Retour à la connexion',
    errors: {
      cancelled: 'La connexion a été annulée.',
      expired: 'Cette connexion a expiré ou a été lancée sur un autre appareil. Veuillez recommencer.',
      missing_email:
        'Ce compte n’a pas communiqué d’adresse e-mail. Connectez-vous plutôt avec un code reçu par e-mail.',
      provider_failed:
        'Le fournisseur du compte n’a pas pu vous connecter. Réessayez ou utilisez un code reçu par e-mail.',
    },
  },
  welcome: {
    title: 'Bienvenue sur Rentlark',
    description: 'Comment souhaitez-vous commencer ?',
    createBusiness: 'Vous êtes loueur. Créez votre catalogue, invitez vos clients et prenez des réservations.',
    enterInvite: 'Une entreprise vous invite comme client ou comme membre de son équipe.',
  },
  business: {
    description: 'Vous en serez gestionnaire et pourrez ensuite inviter votre équipe.',
    name: 'Nom de l’entreprise',
    currency: 'Devise',
    currencyHint: 'Elle n’est plus modifiable une fois des prix saisis.',
    timeZone: 'Fuseau horaire',
    timeZoneHint: 'Détermine les retraits et les retours du jour.',
    addon: 'Module métier',
  },
  invite: {
    description: 'Le code à 8 caractères figure dans l’invitation de l’entreprise.',
    linkDescription: 'Le code de votre lien est déjà saisi. Acceptez l’invitation pour rejoindre l’entreprise.',
    signInFirst: 'Connectez-vous pour accepter votre invitation. Première visite ? La connexion crée votre compte.',
    openInApp: 'Ouvrir dans l’application Rentlark',
    label: 'Code d’invitation',
    submit: 'Accepter l’invitation',
  },
}
