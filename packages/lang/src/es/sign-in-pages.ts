export const signInPages = {
  confirmation: {
    title: '¿Iniciar sesión en la app de Rentlark?',
    account: 'La app de este dispositivo tendrá acceso a esta cuenta:',
    warning: 'Continúe solo si acaba de empezar el inicio de sesión desde la app de Rentlark.',
    confirm: 'Continuar a la app',
  },
  expired: {
    title: 'Este inicio de sesión ha caducado',
    message:
      'Ya se ha utilizado o ha tardado demasiado. Si usa la app móvil, cierre esta página y vuelva a empezar allí.',
    restart: 'Volver a iniciar sesión',
  },
}
