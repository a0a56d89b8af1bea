export const mail = {
  emailCode: {
    subject: 'Seu código de acesso ao Rentlark',
    body: 'Digite este código para entrar. Ele é válido por {{minutes}} minutos.',
    footer: 'Se você não pediu um código, pode ignorar este e-mail. Nunca compartilhe o código com ninguém.',
  },
}
