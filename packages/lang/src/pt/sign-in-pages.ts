export const signInPages = {
  confirmation: {
    title: 'Entrar no app Rentlark?',
    account: 'O app neste dispositivo terá acesso a esta conta:',
    warning: 'Continue só se você acabou de iniciar o login pelo app Rentlark.',
    confirm: 'Continuar para o app',
  },
  expired: {
    title: 'Este login expirou',
    message: 'Ele já foi usado ou demorou demais. Se você usa o app no celular, feche esta página e recomece por lá.',
    restart: 'Entrar novamente',
  },
}
