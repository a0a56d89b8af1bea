export const signInPages = {
  confirmation: {
    title: 'Se connecter à l’application Rentlark ?',
    account: 'L’application de cet appareil aura accès à ce compte :',
    warning: 'Ne continuez que si vous venez de lancer la connexion depuis l’application Rentlark.',
    confirm: 'Continuer vers l’application',
  },
  expired: {
    title: 'Cette connexion a expiré',
    message:
      'Elle a déjà été utilisée ou a pris trop de temps. Si vous utilisez l’application mobile, fermez cette page et recommencez depuis celle-ci.',
    restart: 'Se reconnecter',
  },
}
