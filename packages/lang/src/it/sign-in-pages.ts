export const signInPages = {
  confirmation: {
    title: 'Accedere all’app Rentlark?',
    account: 'L’app su questo dispositivo avrà accesso a questo account:',
    warning: 'Continui solo se ha appena avviato l’accesso dall’app Rentlark.',
    confirm: 'Continua nell’app',
  },
  expired: {
    title: 'Questo accesso è scaduto',
    message:
      'È già stato usato o è passato troppo tempo. Se usa l’app per telefono, chiuda questa pagina e ricominci da lì.',
    restart: 'Accedi di nuovo',
  },
}
