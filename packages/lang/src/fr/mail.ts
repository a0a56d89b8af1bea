export const mail = {
  emailCode: {
    subject: 'Votre code de connexion Rentlark',
    body: 'Saisissez ce code pour vous connecter. Il est valable {{minutes}} minutes.',
    footer: 'Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail. Ne communiquez jamais ce code.',
  },
}
